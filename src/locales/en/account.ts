import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const account: Translation<typeof ko.account> = {};
