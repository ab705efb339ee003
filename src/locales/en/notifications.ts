import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const notifications: Translation<typeof ko.notifications> = {};
