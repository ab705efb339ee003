/** Replaces each space of `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}
