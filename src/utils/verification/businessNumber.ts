const DIGIT_COUNT = 10;
const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

export function normalizeBusinessNumber(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "");
}

/** Adds the hyphens of 123-45-67890 to a complete or partly typed number. */
export function formatBusinessNumber(digits: string): string {
  return [digits.slice(0, 3), digits.slice(3, 5), digits.slice(5)].filter(Boolean).join("-");
}

export function findBusinessNumberError(digits: string): "length" | "checksum" | null {
  if (digits.length !== DIGIT_COUNT) return "length";

  const carry = Math.floor((Number(digits[8]) * 5) / 10);
  const checksum = CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    carry,
  );
  // No office code starts with 0. Without this rule, 0000000000 would pass.
  return checksum % 10 === 0 && !digits.startsWith("0") ? null : "checksum";
}
