import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const signIn: Translation<typeof ko.signIn> = {};
