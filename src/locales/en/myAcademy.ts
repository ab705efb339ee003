import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const myAcademy: Translation<typeof ko.myAcademy> = {};
