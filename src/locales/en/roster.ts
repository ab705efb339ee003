import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const roster: Translation<typeof ko.roster> = {};
