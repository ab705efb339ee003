/**
 * Returns a function that names the first `maxCount` different texts, and no later one. A named
 * statement is planned once for each connection, and an unnamed one on every call.
 */
export function createStatementNamer(maxCount: number) {
  const namesByText = new Map<string, string>();
  return (text: string): string | undefined => {
    if (!namesByText.has(text) && namesByText.size < maxCount) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  };
}
