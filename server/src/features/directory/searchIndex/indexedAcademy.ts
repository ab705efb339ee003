import type { AcademyType, GradeBand, Subject } from "../../../domain/enums.ts";

export interface IndexedCourse {
  id: string;
  name: string;
  subjects: Subject[];
  gradeBands: GradeBand[];
  monthlyFeeKRW: number;
  monthlyTotalKRW: number;
  monthlyMinutes: number | null;
  isRegular: boolean;
}

/** Everything that the search index is derived from. */
export interface IndexedAcademy {
  id: string;
  status: "open" | "closed";
  name: string;
  type: AcademyType;
  category: string | null;
  buildingName: string | null;
  openedOn: string | null;
  isVerified: boolean;
  editedFields: string[];
  sido: string;
  sigungu: string;
  dong: string | null;
  lat: number | null;
  lng: number | null;
  subjects: Subject[];
  grades: GradeBand[];
  capacity: number | null;
  reviewCount: number;
  ratingSum: number;
  /** In the order of the listing. */
  courses: IndexedCourse[];
}
