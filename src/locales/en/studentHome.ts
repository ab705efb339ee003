import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const studentHome: Translation<typeof ko.studentHome> = {};
