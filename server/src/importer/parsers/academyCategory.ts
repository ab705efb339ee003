/** The kinds of listing that a parent does not usually look for. */
export type AcademyCategory = "studyHall" | "adultVocational";

export interface AcademyDescription {
  name?: string;
  /** 분야명 */
  realm?: string;
  /** 교습과정명 */
  category?: string;
}

const VOCATIONAL_REALM_PATTERN = /^(직업기술|인문사회)/;
const VOCATIONAL_WORD_PATTERN =
  /\(성인\)|성인고시|편입|공무원|공인중개|부동산|경매|간호(?!사관)|미용|뷰티(?!풀)|헤어|바리스타|제과|제빵|식음료|회계|승무원|중장비|용접|(?<!의)기술학원|직업(능력|전문)/;
// Children's coding schools are often registered in the vocational realm.
const CHILDREN_WORD_PATTERN = /코딩|로봇|어린이|키즈|주니어/;

export function findAcademyCategory(description: AcademyDescription): AcademyCategory | null {
  const { name = "", realm = "", category = "" } = description;
  if (realm === "독서실" || name.endsWith("독서실")) return "studyHall";

  const isVocational =
    VOCATIONAL_REALM_PATTERN.test(realm) || VOCATIONAL_WORD_PATTERN.test(`${name} ${category}`);
  return isVocational && !CHILDREN_WORD_PATTERN.test(name) ? "adultVocational" : null;
}
