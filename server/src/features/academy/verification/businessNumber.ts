const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

/** No office code starts with 0. Without this rule, 0000000000 would pass the checksum. */
const BUSINESS_NUMBER_PATTERN = /^[1-9]\d{9}$/;

export function isValidBusinessNumber(digits: string): boolean {
  if (!BUSINESS_NUMBER_PATTERN.test(digits)) return false;

  const carry = Math.floor((Number(digits[8]) * 5) / 10);
  const checksum = CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    carry,
  );
  return checksum % 10 === 0;
}
