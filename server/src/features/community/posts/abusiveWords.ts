// Only words with no harmless use; reports cover the rest. 시발점 and 수시발표 are ordinary words.
const ABUSIVE_WORD_PATTERN =
  /(?<![가-힣\d])[시씨]\d*[발팔](?!점)|ㅅㅂ|ㅆㅂ|ㅂㅅ|병신|개새끼|개색기|지랄|좆|미친[놈년]|fuck|\b(?:shit|bitch|asshole|cunt)s?\b/i;

export function containsAbusiveWord(text: string): boolean {
  return ABUSIVE_WORD_PATTERN.test(text);
}
