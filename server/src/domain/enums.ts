import { z } from "zod";

export const languageSchema = z.enum(["ko", "en"]).meta({ id: "Language" });
export type Language = z.output<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

export const roleSchema = z.enum(["parent", "student", "director"]).meta({ id: "Role" });
export type Role = z.output<typeof roleSchema>;

export const academyTypeSchema = z
  .enum(["academy", "tutoring", "studyRoom"])
  .meta({ id: "AcademyType" });
export type AcademyType = z.output<typeof academyTypeSchema>;

export const subjectSchema = z
  .enum([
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
  ])
  .meta({ id: "Subject" });
export type Subject = z.output<typeof subjectSchema>;

export const gradeBandSchema = z
  .enum(["preschool", "elementary", "middle", "high", "adult"])
  .meta({ id: "GradeBand" });
export type GradeBand = z.output<typeof gradeBandSchema>;

/** A school year: its grade band followed by the year number, where the band has years. */
export const childGradeSchema = z
  .enum([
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
  ])
  .meta({ id: "ChildGrade" });
export type ChildGrade = z.output<typeof childGradeSchema>;
