import { subjectSchema, type Subject } from "../../domain/enums.ts";

export const SCHOOL_SUBJECTS: Subject[] = ["korean", "english", "math", "science", "socialStudies"];

// The lookarounds exclude words that only contain a subject: 재수학원, 중국어, 단과학원, 독서실.
const SUBJECT_PATTERNS: [Subject, RegExp][] = [
  [
    "korean",
    /(?<![외중]|^태)국어|(?<!수리|수학|과학|영어|역사|보습·|입시·)논술|(?<!영어 ?)독서(?!실)|문해력|글쓰기|글짓기|한글(?!서예|로벌|리)|(?:^|비|고전|현대|[중고]등 ?)문학(?![가-힣])/,
  ],
  [
    "english",
    /영어(?!린이)|잉글리[쉬시]|잉글루|english|파닉스|phonics|(?<!프로)그래머(?!시)|grammar|리스닝|스피킹|영단어|영작문|토익|토플|텝스|아이엘츠|toeic|toefl|영문법/i,
  ],
  [
    "math",
    /수학(?!원(?!격)|습(?!관))|(?<=과학|한글|[영국]어)수학원|(?<!재)수학원(?=.*(?:학원|교습소))|매[쓰스]|math|수리논술|미적분|확통|확률과 ?통계|수과학(?!원)/i,
  ],
  [
    "science",
    /(?<![단교])과학(?![원습])|사이언스|science|물리(?![치드])|(?<![문회만영])화학(?![원습])|과탐|(?<=수학|영어)과학원/i,
  ],
  [
    "socialStudies",
    /(?<!인문)사회(?!복지|성)|한국사|세계사|(?<![가-힣])역사|[초중고]등역사|역사논술|사탐/,
  ],
  ["coding", /코딩|coding|프로그래밍|소프트웨어|로봇|파이썬|컴퓨터|정보교과/i],
  [
    "music",
    /음악|뮤직|music|피아노|바이엘|체르니|바이올린|첼로|플루트|플룻|클라리넷|비올라|색소폰|오카리나|해금|piano|드럼|보컬|성악|작곡|국악|가야금|우[쿨쿠]렐?레|(통|클래식|일렉)기타|기타(학원|교습소)/i,
  ],
  ["art", /미술|드로잉|수채화|소묘|만화|웹툰|애니메이션|서예|도예|공예|캘리그[라래]피/],
  ["sports", /무용|발레|댄스|dance|체육|체대|태권도|스포츠|줄넘기/i],
  [
    "foreignLanguage",
    /중국어|일본어|(?<![가-힣])[일중불독]어|프랑스어|독일어|스페인어|러시아어|베트남어|^태국어|아랍어|차이홍|HSK|JLPT/i,
  ],
  ["other", /한자(?![기녀신유람])|한문(?![해화제법])|바둑/],
];

// Beside these words, 한글 is a word processor or a script, and 한문 is a script.
const NON_LANGUAGE_CONTEXT_PATTERN =
  /엑셀|파워포인트|파포|컴퓨터|컴활|워드|문서|타자|ITQ|DIAT|\bOA|서예|경필/i;

// Runs such as 영수, 국영수 and 영,수,과. After a common surname, 영수 is a given name, and
// 김지영수학 and 미국영어 only contain such a run.
const ABBREVIATION_PATTERN =
  /(?<![김박]|^[이최정강조윤장임])(?:(?<![미한영중전외])국[,.·/& ]?영|영[,.·/&앤엔 ]?수(?!학(?![원습]))|국[,.·/&]수|수[,.·/&앤][영과])(?:[,.·/& ]?(?:[영수]|국(?!제)|과(?![외정목])|사(?![고관랑])))*/;
const SUBJECTS_BY_INITIAL: [string, Subject][] = [
  ["국", "korean"],
  ["영", "english"],
  ["수", "math"],
  ["과", "science"],
  ["사", "socialStudies"],
];

/** Removes duplicates and applies the enum's order, so equal sets are equal arrays. */
export function mergeSubjects(...subjectLists: Subject[][]): Subject[] {
  return subjectSchema.options.filter((subject) =>
    subjectLists.some((subjects) => subjects.includes(subject)),
  );
}

/** Returns the subjects that an academy name, a course name or a category mentions. */
export function findSubjects(text: string): Subject[] {
  if (text === "") return [];
  const subjectText = NON_LANGUAGE_CONTEXT_PATTERN.test(text)
    ? text.replaceAll(/한글|한문/g, " ")
    : text;
  const named = SUBJECT_PATTERNS.filter(([, pattern]) => pattern.test(subjectText));
  const abbreviation = ABBREVIATION_PATTERN.exec(text)?.[0];
  if (!abbreviation) return named.map(([subject]) => subject);

  const abbreviated = SUBJECTS_BY_INITIAL.filter(([initial]) => abbreviation.includes(initial));
  return mergeSubjects(
    named.map(([subject]) => subject),
    abbreviated.map(([, subject]) => subject),
  );
}
