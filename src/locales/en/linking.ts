import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const linking: Translation<typeof ko.linking> = {};
