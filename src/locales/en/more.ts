import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const more: Translation<typeof ko.more> = {};
