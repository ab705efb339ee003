/** "서울특별시 서초구 방배로28길 53, 3층" gives "방배로28길 53". */
export function extractRoad(address: string): string | null {
  return /(?<=^|\s)\S+[로길] (지하 ?)?\d+(-\d+)?/.exec(address)?.[0] ?? null;
}

/** The first single floor that `address` names, negative below ground. "2~3층" gives null. */
export function extractFloor(address: string): number | null {
  const match = /(?<!\d[~,.·-]?)(지하 ?|B)?([1-9]\d?)층/.exec(address);
  if (!match) return null;
  const [, basementPrefix, floor] = match;
  return basementPrefix ? -Number(floor) : Number(floor);
}
