import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const favorites: Translation<typeof ko.favorites> = {};
