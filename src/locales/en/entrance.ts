import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const entrance: Translation<typeof ko.entrance> = {};
