import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const regions: Translation<typeof ko.regions> = {};
