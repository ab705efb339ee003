import type { AcademyType, GradeBand, Subject } from "../../domain/enums.ts";
import type { AcademyCategory } from "../parsers/academyCategory.ts";
import type { TuitionItem } from "../parsers/tuitionText.ts";

export interface Course {
  name: string;
  subjects: Subject[];
  gradeBands: GradeBand[];
  monthlyFeeKRW: number;
  monthlyMinutes: number | null;
  areMinutesEstimated: boolean;
  extras: TuitionItem[];
  isRegular: boolean;
}

export interface StoredCourse extends Course {
  id: string;
  academyId: string;
  sortIndex: number;
}

/** The academies columns that public data provides. */
export interface PublicAcademy {
  sourceId: string;
  sourceDate: string | null;
  registrationNumber: string;
  status: "open" | "closed";
  name: string;
  type: AcademyType;
  sido: string;
  sigungu: string;
  dong: string | null;
  address: string;
  phone: string | null;
  lat: number | null;
  lng: number | null;
  positionPrecision: "building" | null;
  subjects: Subject[];
  grades: GradeBand[];
  capacity: number | null;
  openedOn: string | null;
  instructorCount: number | null;
  buildingName: string | null;
  category: AcademyCategory | null;
  courseSource: "office" | "neis" | null;
  courseSourceDate: string | null;
}

/** An academy as public data describes it, before its owner's edits are applied. */
export interface Listing {
  academy: PublicAcademy;
  courses: Course[];
}
