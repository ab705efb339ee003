import { disassemble, getChoseong } from "es-hangul";

/** The form in which names are compared: without case and spaces. */
export function normalizeName(name: string): string {
  return name.normalize("NFC").toLowerCase().replace(/\s/g, "");
}

function matchesInitials(name: string, searchText: string): boolean {
  const nameCharacters = Array.from(name);
  // A keyboard joins the initials "ㅂㅅ" into "ㅄ".
  const searchCharacters = Array.from(
    searchText.replace(/[ㄱ-ㅎ]/g, (letter) => disassemble(letter)),
  );
  return nameCharacters.some((_character, startIndex) =>
    searchCharacters.every((searchCharacter, offset) => {
      const character = nameCharacters[startIndex + offset] ?? "";
      return character === searchCharacter || getChoseong(character) === searchCharacter;
    }),
  );
}

/** "김지우" matches "지우", "ㄱㅈㅇ", "김ㅈㅇ", and "김징", which a keyboard shows while typing it. */
export function matchesName(name: string, searchText: string): boolean {
  const normalizedSearch = normalizeName(searchText);
  if (normalizedSearch === "") return true;
  const normalizedName = normalizeName(name);
  return (
    disassemble(normalizedName).includes(disassemble(normalizedSearch)) ||
    matchesInitials(normalizedName, normalizedSearch)
  );
}
