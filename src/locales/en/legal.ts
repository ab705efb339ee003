import { legalTexts } from "../../api/legalTexts";
import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const legal: Translation<typeof ko.legal> = { ...legalTexts.en, read: "Read" };
