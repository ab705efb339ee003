import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const payments: Translation<typeof ko.payments> = {};
