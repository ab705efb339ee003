import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const family: Translation<typeof ko.family> = {};
