import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const notices: Translation<typeof ko.notices> = {};
