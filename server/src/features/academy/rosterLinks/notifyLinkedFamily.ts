import type { DatabaseContext } from "../../../dependencies.ts";
import {
  describeAcademyChange,
  type AcademyLinkEvent,
} from "../../family/accessChanges/academyChanges.ts";
import { notifyAccessChanges } from "../../family/accessChanges/notifyAccessChanges.ts";
import { getAcademyLink } from "./queries.ts";

export async function notifyLinkedFamily(
  context: DatabaseContext,
  { childId, academyId }: { childId: string; academyId: string },
  event: AcademyLinkEvent,
): Promise<void> {
  const link = await getAcademyLink(context.db, childId, academyId);
  await notifyAccessChanges(context, [describeAcademyChange(link, event)]);
}
