import type { Subject } from "../../domain/enums.ts";
import { findAcademyCategory, type AcademyDescription } from "./academyCategory.ts";
import { findSubjects, mergeSubjects, SCHOOL_SUBJECTS } from "./subjects.ts";

const LANGUAGE_SUBJECTS: Subject[] = ["korean", "english", "foreignLanguage"];
// The lookbehind excludes loanwords that end in 어: 스터디케어학원, 주니어학원, 헤어학원.
const LANGUAGE_SCHOOL_NAME_PATTERN = /외국어|(?<![케헤웨퀘코디리니]|탑티|[론런]티|프리미|언)어학/;
const LANGUAGE_SCHOOL_CLASS_PATTERN = /외국어|어학|국제/;
const OTHER_LANGUAGE_PATTERN =
  /중국|차이[나니]|하오|일본|재팬|니혼|프랑스|독일|스페인|베트남|한중어학/;

/** Chains that teach these subjects, whichever of them a branch's name states. */
const MULTI_SUBJECT_CHAINS: [RegExp, Subject[]][] = [
  [/엠베스트|스마트올|전과목/, SCHOOL_SUBJECTS],
  [/눈높이러닝|대교하이캠퍼스|씽크빅|재능스스로/, ["korean", "english", "math"]],
];

/** Chains and words that imply a subject, in a name that states none. The first match applies. */
const NAME_HINTS: [RegExp, Subject[]][] = [
  [/푸르넷/, SCHOOL_SUBJECTS],
  [/아소비|기탄사고력/, ["korean", "math"]],
  [/와이즈만/, ["math", "science"]],
  [/기파랑|문해원|리드인|책나무|책통클럽|솔루니|지혜의숲|국풍2000|리딩오션|논술화랑/, ["korean"]],
  [/윤선생|지앤비|GnB|토킹클럽|뮤엠|리드앤톡|리틀팍스|폴리어학|이언어학/i, ["english"]],
  [
    /생각하는 ?황소|깊은생각|필즈더클래식|유투엠|개념폴리아|개념상상|강의하는아이들|구주이배|씨엠에스|CMS|(?<![가-힣])소마|팩토(?!리)|사고력|페르마|가우스/i,
    ["math"],
  ],
];

/** Words that imply a subject only in an academy that is registered for the arts. */
const ARTS_NAME_HINTS: [RegExp, Subject[]][] = [
  [/연기|뮤지컬|액터|액팅/, ["other"]],
  [/아트|\bart\b|그림|화실|아[뜰틀]리에|애니/i, ["art"]],
];

function findHintedSubjects(name: string, hints: [RegExp, Subject[]][]): Subject[] {
  return hints.find(([pattern]) => pattern.test(name))?.[1] ?? [];
}

/** A language school that names no language teaches English. */
function inferLanguage(name: string): Subject[] {
  return OTHER_LANGUAGE_PATTERN.test(name) ? ["foreignLanguage"] : ["english"];
}

function findNameSubjects(name: string): Subject[] {
  const subjects = findSubjects(name);
  // 국어학원 and 중국어학원 also contain 어학원.
  const hasLanguage = subjects.some((subject) => LANGUAGE_SUBJECTS.includes(subject));
  return mergeSubjects(
    subjects,
    findHintedSubjects(name, MULTI_SUBJECT_CHAINS),
    !hasLanguage && LANGUAGE_SCHOOL_NAME_PATTERN.test(name) ? inferLanguage(name) : [],
  );
}

/** Returns an empty array for a cram school whose name does not say what it teaches. */
export function findAcademySubjects(description: AcademyDescription): Subject[] {
  const { name = "", realm = "", category = "" } = description;
  const academyCategory = findAcademyCategory(description);
  if (academyCategory === "studyHall") return ["other"];

  const classification = category || realm;
  // The category is one registered course among several, so a name that states a subject wins.
  const subjects = [
    findNameSubjects(name),
    LANGUAGE_SCHOOL_CLASS_PATTERN.test(classification) ? inferLanguage(name) : [],
    findSubjects(category),
    findHintedSubjects(name, classification.startsWith("예능") ? ARTS_NAME_HINTS : NAME_HINTS),
  ].find((candidates) => candidates.length > 0);
  if (subjects) return subjects;

  const isUnspecified = /^$|보습|입시|교과|종합|예능|속셈/.test(classification);
  return isUnspecified && !academyCategory ? [] : ["other"];
}
