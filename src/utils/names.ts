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

const COMPOUND_FAMILY_NAME = /^(남궁|제갈|독고)[가-힣]{1,2}$/;
/** Excludes nicknames such as 현우맘 and 윤서네, which start with a given name. */
const THREE_SYLLABLE_NAME = /^[가-힣]{2}(?![맘네님])[가-힣]$/;

function getFamilyNameLength(name: string): number {
  if (COMPOUND_FAMILY_NAME.test(name)) return 2;
  return THREE_SYLLABLE_NAME.test(name) ? 1 : 0;
}

/** Skips a Korean family name, which many people share. */
export function getInitial(name: string): string {
  return Array.from(name)[getFamilyNameLength(name)]?.toUpperCase() ?? "";
}
