import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const community: Translation<typeof ko.community> = {};
