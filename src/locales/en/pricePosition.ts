import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const pricePosition: Translation<typeof ko.pricePosition> = {};
