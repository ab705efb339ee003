import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const academyDetail: Translation<typeof ko.academyDetail> = {};
