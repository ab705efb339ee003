import type { TestApi } from "./testApi.ts";

/** Returns a well-formed code that no sent mail contains. */
export function findWrongCode({ mailer }: TestApi): string {
  const subjects = mailer.sentMails.map((mail) => mail.subject).join();
  let code = 100_000;
  while (subjects.includes(String(code))) code += 1;
  return String(code);
}
