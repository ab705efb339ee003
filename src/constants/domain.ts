import type { Schemas } from "../api/types";
import type { IconName } from "../components/ui/Icon";
import type { Tone } from "./theme";

export const SUBJECTS: Schemas["Subject"][] = [
  "korean",
  "english",
  "math",
  "science",
  "socialStudies",
  "coding",
  "music",
  "art",
  "sports",
  "foreignLanguage",
  "other",
];

export const GRADE_BANDS: Schemas["GradeBand"][] = [
  "preschool",
  "elementary",
  "middle",
  "high",
  "adult",
];

export const CHILD_GRADES: Schemas["ChildGrade"][] = [
  "preschool",
  "elementary1",
  "elementary2",
  "elementary3",
  "elementary4",
  "elementary5",
  "elementary6",
  "middle1",
  "middle2",
  "middle3",
  "high1",
  "high2",
  "high3",
  "adult",
];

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
