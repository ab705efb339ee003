// A road address ends with its dong and building: "(대치동, 배움빌딩)", "(상일동, 배움파크(A상가))".
const REFERENCE_PATTERN = /\([가-힣\d]+[동가로읍면리] ?[,/] ?([^(),/]+)/;
const BUILDING_WORD_PATTERN = /[가-힣A-Za-z]{2,}(?:빌딩|프라자|플라자|타워|스퀘어)/;
const UNIT_PATTERN = /(?:^| |(?<=[가-힣]))(?:지하 ?|제)?[A-Z]?\d[\d~-]*(?:층|[호동](?![가-힣])).*$/;
// Without a name, the register has the building's use or its block in that position.
const GENERIC_NAME_PATTERN =
  /^\P{L}*$|근린생활|학원$|^(?:주|단지내 ?|아파트 ?)?상가.?동?$|^(?:.동?|일부|주택|소매점|사무소)$/u;

/** Returns the name of the building that an address states. */
export function findBuildingName(addressText: string): string | null {
  const reference = REFERENCE_PATTERN.exec(addressText)?.[1] ?? "";
  const name = reference.replace(UNIT_PATTERN, "").trim();
  if (!GENERIC_NAME_PATTERN.test(name)) return name;
  return BUILDING_WORD_PATTERN.exec(addressText)?.[0] ?? null;
}
