/** Joins the truthy `parts` with a middle dot: "수학 · 오후 4:00". */
export function joinParts(parts: (string | 0 | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
