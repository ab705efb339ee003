import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const grades: Translation<typeof ko.grades> = {};
