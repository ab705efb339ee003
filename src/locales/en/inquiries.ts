import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const inquiries: Translation<typeof ko.inquiries> = {};
