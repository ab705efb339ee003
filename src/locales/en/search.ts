import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const search: Translation<typeof ko.search> = {};
