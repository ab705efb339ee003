import type { Schemas } from "../../api/types";
import { SUBJECT_TILES } from "../../constants/domain";
import { IconTile } from "../ui/IconTile";

interface AcademyTileProps {
  academy: { subjects: Schemas["Subject"][]; price?: Schemas["AcademyPrice"] | null };
  size?: number;
}

/** The icon of the subject that the academy is priced for, or else of its first subject. */
export function AcademyTile({ academy: { price, subjects }, size }: AcademyTileProps) {
  const subject = price?.subject ?? price?.course.subjects[0] ?? subjects[0] ?? "other";
  return <IconTile size={size} {...SUBJECT_TILES[subject]} />;
}
