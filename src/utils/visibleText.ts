/** The server's rule for text, in server/src/domain/fields.ts. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** False for text of only spaces, zero-width characters and fillers such as U+3164. */
export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}
