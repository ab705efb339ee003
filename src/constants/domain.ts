import { enumValues } from "../api/enumValues";
import type { Schemas } from "../api/types";
import type { IconName } from "../types/icons";
import type { Tone } from "./theme";

export const SUBJECTS: readonly Schemas["Subject"][] = enumValues.Subject;

export const GRADE_BANDS: readonly Schemas["GradeBand"][] = enumValues.GradeBand;

export const CHILD_GRADES: readonly Schemas["ChildGrade"][] = enumValues.ChildGrade;

/** The IconTile props of each subject. */
export const SUBJECT_TILES: Record<Schemas["Subject"], { icon: IconName; tone: Tone }> = {
  korean: { icon: "book", tone: "accent" },
  english: { icon: "language", tone: "secondary" },
  math: { icon: "calculator", tone: "primary" },
  science: { icon: "flask", tone: "secondary" },
  socialStudies: { icon: "earth", tone: "success" },
  coding: { icon: "code-slash", tone: "primary" },
  music: { icon: "musical-notes", tone: "danger" },
  art: { icon: "color-palette", tone: "warning" },
  sports: { icon: "football", tone: "success" },
  foreignLanguage: { icon: "chatbubbles", tone: "accent" },
  other: { icon: "school", tone: "neutral" },
};
