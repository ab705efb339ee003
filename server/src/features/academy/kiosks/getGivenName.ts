const KOREAN_NAME_PATTERN = /^(?:남궁|독고|동방|사공|서문|선우|제갈|황보|[가-힣]) ?([가-힣]+)/;

/** Anyone can stand at a kiosk, so it shows only this part of a student's name. */
export function getGivenName(fullName: string): string {
  return KOREAN_NAME_PATTERN.exec(fullName)?.[1] ?? fullName.replace(/\s.*/s, "");
}
