import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const listing: Translation<typeof ko.listing> = {};
