const CODE_LENGTH = 10;
const GROUP_LENGTH = 5;
const CODE_IN_MESSAGE_PATTERN = /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/;

/** Formats a partly typed code as XXXXX-XXXXX, or extracts the code from a pasted message. */
export function formatCodeInput(text: string): string {
  const normalizedText = text.normalize("NFKC");
  const characters = (CODE_IN_MESSAGE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .slice(0, CODE_LENGTH);
  if (characters.length <= GROUP_LENGTH) return characters;
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

export function isCompleteCode(text: string): boolean {
  return CODE_IN_MESSAGE_PATTERN.exec(text)?.[0] === text;
}
