/**
 * Each combination of search filters is a long statement whose plan takes about 0.6 MB on every
 * connection. Long statements have a limit of their own, so they cannot displace the others.
 */
const LONG_STATEMENT_LENGTH = 4000;

/** Returns a function that names the first `maxCount` different texts, and no later one. */
export function createStatementNamer(prefix: string, maxCount: number) {
  const namesByText = new Map<string, string>();
  return (text: string): string | undefined => {
    if (!namesByText.has(text) && namesByText.size < maxCount) {
      namesByText.set(text, `${prefix}_${namesByText.size}`);
    }
    return namesByText.get(text);
  };
}

const getShortStatementName = createStatementNamer("short", 1000);
const getLongStatementName = createStatementNamer("long", 300);

/** A named statement is planned once for each connection, and an unnamed one on every call. */
export function getStatementName(text: string): string | undefined {
  return text.length < LONG_STATEMENT_LENGTH
    ? getShortStatementName(text)
    : getLongStatementName(text);
}
