import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const compare: Translation<typeof ko.compare> = {};
