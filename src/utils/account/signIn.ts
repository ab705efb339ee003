export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[\w.'+-]+@([a-z\d-]+\.)+[a-z]{2,}$/;

export function normalizeEmail(text: string): string {
  return text.normalize("NFKC").trim().toLowerCase();
}

export function isValidEmail(text: string): boolean {
  return EMAIL_PATTERN.test(normalizeEmail(text));
}

export function isCompleteSignInCode(code: string): boolean {
  return code.length === SIGN_IN_CODE_LENGTH;
}

/** Returns the digits of a partly typed code, or the code inside a pasted mail. */
export function extractSignInCode(text: string): string {
  const normalizedText = text.normalize("NFKC");
  return (
    /\b\d{6}\b/.exec(normalizedText)?.[0] ??
    normalizedText.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH)
  );
}
