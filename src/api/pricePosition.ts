import { callApi } from "./client";
import type { Schemas } from "./types";

export function getPricePosition(
  academyId: string,
  { subject, gradeBand }: Schemas["PriceGroup"],
  signal: AbortSignal,
) {
  const query = { subject: subject ?? undefined, grade: gradeBand ?? undefined };
  return callApi("getPricePosition", { path: { academyId }, query }, { signal });
}
