import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const domain: Translation<typeof ko.domain> = {
  subject: {
    korean: "Korean",
    english: "English",
    math: "Math",
    science: "Science",
    socialStudies: "Social studies",
    coding: "Coding",
    music: "Music",
    art: "Art",
    sports: "Sports & dance",
    foreignLanguage: "Languages",
    other: "Other",
  },
  gradeBand: {
    preschool: "Preschool",
    elementary: "Elementary",
    middle: "Middle",
    high: "High",
    adult: "Adult",
  },
  childGrade: {
    preschool: "Preschool",
    elementary1: "Grade 1",
    elementary2: "Grade 2",
    elementary3: "Grade 3",
    elementary4: "Grade 4",
    elementary5: "Grade 5",
    elementary6: "Grade 6",
    middle1: "Grade 7",
    middle2: "Grade 8",
    middle3: "Grade 9",
    high1: "Grade 10",
    high2: "Grade 11",
    high3: "Grade 12",
    adult: "Adult",
  },
  academyType: {
    academy: "Academy",
    tutoring: "Tutoring room",
    studyRoom: "Study room",
  },
  role: {
    parent: "Parent",
    student: "Student",
    director: "Academy staff",
  },
};
