import { gradeBandSchema, type GradeBand, type Subject } from "../../domain/enums.ts";
import { SCHOOL_SUBJECTS } from "./subjects.ts";

// 초급, 중고급 and 초중급 are levels. 초등고학년 and 초등고 are the upper elementary years.
// The category suffix (유아/초·중·고) only means that the students are minors.
const NON_GRADE_PATTERN =
  /(?:[초중][,.·/]?){0,2}[초중고]급|(?<=초등 ?\(?)[중고](?!등)|유아\/초·중·고/g;
// Runs such as 초중고, 중고등, 유초등 and 초,중등.
const BAND_RUN_PATTERN =
  /(?:유[,.·/~]?(?=초)|초[,.·/~]?(?=중)|중[,.·/~]?(?=고))+(?:[초고]|중(?!국))/g;
// An initial that stands alone or beside a subject: "영어(초)1", "중A", "수학고", "초저".
const LONE_INITIAL_PATTERN =
  /(?<=^|[^가-힣]|국어|영어|수학|과학|사회|논술|단과|종합)(?:초(?=[저고])|[유초중고](?=$|[^가-힣]|영어|수학|과학|논술|단과|종합|[영수](?![가-힣])))/g;
// "택1 중" and "중 택1" mean "among", and "초(고)" is the upper elementary years.
const NON_INITIAL_PATTERN = /(?<=과목 ?)중|중(?= ?(?:택|\d ?과목))|(?<=초 ?\()[중고]/g;

const GRADE_BAND_PATTERNS: [GradeBand, string, RegExp][] = [
  ["preschool", "유", /유아(?![이카트스])|유치|미취학|프리스쿨|킨더|(?<!\d)[3-7]세/],
  ["elementary", "초", /초등|(?<![기서])초[1-6](?![\d회단])|[저고]학년|예비초/],
  ["middle", "중", /중등|(?<![집세])중학(?![원습년])|(?<![집주])중[1-3](?![\d회단])|예비중/],
  ["high", "고", /고등|고교|(?<![최사])고[1-3](?![\d회단])|예비고|수능|재수(?!학(?!원))|대입/],
  ["adult", "성", /성인|직장인|대학생|공무원|공인중개사|간호조무사|편입/],
];

/** Removes duplicates and applies the enum's order, so equal sets are equal arrays. */
export function mergeGradeBands(...bandLists: GradeBand[][]): GradeBand[] {
  return gradeBandSchema.options.filter((band) => bandLists.some((bands) => bands.includes(band)));
}

/** Returns the grade bands that an academy name, a course name or a category mentions. */
export function findGradeBands(text: string): GradeBand[] {
  if (text === "") return [];
  const gradeText = text.replaceAll(NON_GRADE_PATTERN, " ");
  const initials = gradeText.match(BAND_RUN_PATTERN)?.join("") ?? "";
  return GRADE_BAND_PATTERNS.filter(
    ([, initial, pattern]) => initials.includes(initial) || pattern.test(gradeText),
  ).map(([band]) => band);
}

/** Also reads a lone 초, 중 or 고, which in "피아노(초)" and other skills is a level instead. */
export function findCourseGradeBands(courseName: string, subjects: Subject[]): GradeBand[] {
  const statedBands = findGradeBands(courseName);
  const isSkill =
    subjects.length > 0 && !subjects.some((subject) => SCHOOL_SUBJECTS.includes(subject));
  if (statedBands.length > 0 || isSkill) return statedBands;

  const gradeText = courseName
    .replaceAll(NON_GRADE_PATTERN, " ")
    .replaceAll(NON_INITIAL_PATTERN, " ");
  const initials = gradeText.match(LONE_INITIAL_PATTERN)?.join("") ?? "";
  return GRADE_BAND_PATTERNS.filter(([, initial]) => initials.includes(initial)).map(
    ([band]) => band,
  );
}
