import { callApi, type RequestOptions } from "./client";
import type { Schemas } from "./types";

export function getPricePosition(
  academyId: string,
  { subject, gradeBand }: Schemas["PriceGroup"],
  options: RequestOptions,
) {
  const query = { subject: subject ?? undefined, grade: gradeBand ?? undefined };
  return callApi("getPricePosition", { path: { academyId }, query }, options);
}
