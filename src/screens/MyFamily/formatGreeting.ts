import { t } from "i18next";

/** Korean adds the honorific 님, unless the name already ends with it, as "지우 어머님" does. */
export function formatGreeting(name: string): string {
  return t(name.endsWith("님") ? "family.greetingWithTitle" : "family.greeting", { name });
}
