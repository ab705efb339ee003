import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const safety: Translation<typeof ko.safety> = {};
