export const UNKNOWN_IDS = [
  "0b0e3a52-7c1d-4f6a-9e58-2d4c6b8a1f37",
  "0B0E3A52-7C1D-4F6A-9E58-2D4C6B8A1F37",
  "00000000-0000-0000-0000-000000000000",
];

export const EDGE_DATES = [
  "0000-01-01",
  "1900-01-01",
  "2024-02-29",
  "2027-01-08",
  "2099-12-31",
  "9999-12-31",
];

export const EDGE_INSTANTS = [
  ...EDGE_DATES.map((date) => `${date}T23:59:59.999Z`),
  `2027-01-08T00:00:00.${"9".repeat(300)}Z`,
];

/** A field with a pattern receives the ones that match it. */
export const FORMATTED_STRINGS = [
  ...EDGE_DATES,
  ...EDGE_INSTANTS,
  ...["2000-01", "2026-12", "2027-02", "2099-12"],
  ...["00:00", "12:00", "23:59"],
  ...["0", "000000", "0000000000", "01012345678", "999999999999999999"],
  ...["o'neil+1@example.com", "UPPER@EXAMPLE.COM"],
];

/** Text that is syntax in LIKE, tsquery, array literals, JSON or area keys, or that Unicode mappings resize. */
export const EDGE_TEXTS = [
  ...[
    "",
    "수학",
    "ㅅㅎ",
    "서울특별시",
    "😀",
    "\u200b",
    "\u0001",
    "a\r\nb",
    "İ",
    "\ufdfa",
    "\u0958",
  ],
  ...["%_\\", "'", '"', "{a,b}", "NULL", "a:* & !(", "/", "$1", "__proto__"],
];

/** A field receives the ones inside its range. They are past the limits of SQL's number types. */
export const EDGE_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  1e-50,
  5e-324,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  1e39,
  1e308,
];

export const INVALID_STRINGS = [
  ...["", " ", "\0", "a\0b", "\ud800", "a\udc00", "a".repeat(3000), "NaN", "Infinity", "1e999"],
  ...["2027-02-30", "2027-13", "24:00", "-1", "9".repeat(30), "' OR 1=1 --"],
];

export const INVALID_VALUES: unknown[] = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 2 ** 63, -1e308],
  ...[[], [null], ["a", "a"], {}, { toString: null }],
];

const DEPTH = 40_000;

export const UNREADABLE_BODIES = [
  "",
  "null",
  '{"name":',
  '{"__proto__":{"name":1e999}}',
  "[".repeat(DEPTH) + "]".repeat(DEPTH),
  `${'{"a":'.repeat(DEPTH)}1${"}".repeat(DEPTH)}`,
  JSON.stringify({ text: "가".repeat(100_000) }),
];

export const INVALID_HEADERS: Record<string, string>[] = [
  { "Accept-Language": ";q=x,*;;" },
  { Authorization: "Bearer" },
  { Authorization: "Bearer \xff'" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "unknown" },
  { "Content-Type": "application/json; charset=euc-kr" },
  { "Content-Type": "text/plain;;" },
  { "Idempotency-Key": "1" },
];
