import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const reports: Translation<typeof ko.reports> = {};
