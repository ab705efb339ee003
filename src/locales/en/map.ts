import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const map: Translation<typeof ko.map> = {};
