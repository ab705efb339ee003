import { legalTexts } from "../../api/legalTexts";

export const legal = { ...legalTexts.ko, read: "보기" };
