import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const rosterRecord: Translation<typeof ko.rosterRecord> = {
  namesake: { phone: "Phone …{{digits}}", number: "No. {{number}}" },
};
