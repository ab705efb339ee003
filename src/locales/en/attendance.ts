import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const attendance: Translation<typeof ko.attendance> = {};
