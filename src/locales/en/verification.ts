import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const verification: Translation<typeof ko.verification> = {};
