import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const inbox: Translation<typeof ko.inbox> = {};
