import type { GradeBand, Subject } from "../../../domain/enums.ts";

export interface IndexedCourse {
  id: string;
  subjects: Subject[];
  gradeBands: GradeBand[];
  monthlyFeeKRW: number;
  extras: { amountKRW: number }[];
  isRegular: boolean;
}

/** Everything that the search index is derived from. */
export interface IndexedAcademy {
  id: string;
  status: "open" | "closed";
  name: string;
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
