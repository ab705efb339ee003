import type { Schemas } from "../../api/types";
import { SUBJECT_TILES } from "../../constants/domain";
import { IconTile } from "../ui/IconTile";

/** The icon of the subject that the academy is priced for, or else of its first subject. */
export function AcademyTile({ academy }: { academy: Schemas["AcademyCard"] }) {
  const { price, subjects } = academy;
  const subject = price?.subject ?? price?.course.subjects[0] ?? subjects[0] ?? "other";
  return <IconTile {...SUBJECT_TILES[subject]} />;
}
