import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const permissions: Translation<typeof ko.permissions> = {};
