import { t } from "i18next";
import type { RequestBody, Schemas } from "../../api/types";
import { getSeoulDate } from "../../utils/dates";
import type { Region } from "../../utils/directory/regions";
import { findBusinessNumberError } from "../../utils/verification/businessNumber";
import { parseTypedDate } from "../../utils/verification/parseTypedDate";

export interface VerificationValues {
  isUnlisted: boolean;
  academy: { id: string; name: string; isVerified?: boolean } | null;
  studyRoom: {
    name: string;
    region: Region | null;
    roadAddress: string;
    registrationNumber: string;
  };
  businessNo: string;
  representativeName: string;
  openingDateText: string;
}

/** Starts from the earlier verification, if there is one, so a retry needs only the correction. */
export function createVerificationValues(
  earlierVerification?: Schemas["Verification"] | null,
): VerificationValues {
  const { academyId, academyName = "", studyRoom } = earlierVerification ?? {};
  const { name = "", roadAddress = "", registrationNumber = "", ...region } = studyRoom ?? {};
  return {
    isUnlisted: Boolean(studyRoom),
    academy: academyId ? { id: academyId, name: academyName } : null,
    studyRoom: { name, roadAddress, registrationNumber, region: studyRoom ? region : null },
    businessNo: earlierVerification?.businessNo ?? "",
    representativeName: earlierVerification?.representativeName ?? "",
    openingDateText: earlierVerification?.openingDate ?? "",
  };
}

/** `values` must have passed the form's validation. */
export function createVerificationRequest(
  values: VerificationValues,
): RequestBody<"submitVerification"> {
  const { businessNo, representativeName } = values;
  const openingDate = parseTypedDate(values.openingDateText) ?? "";
  const business = { businessNo, representativeName, openingDate };
  if (!values.isUnlisted) return { ...business, academyId: values.academy?.id };

  const { region, ...studyRoom } = values.studyRoom;
  const { sido = "", sigungu = "", dong = "" } = region ?? {};
  return { ...business, studyRoom: { ...studyRoom, sido, sigungu, dong } };
}

export function validateBusinessNumber(digits: string): string | undefined {
  const error = findBusinessNumberError(digits);
  return error ? t(`verification.form.businessNoError.${error}`) : undefined;
}

export function validateOpeningDate(text: string): string | undefined {
  const date = parseTypedDate(text);
  if (date === null) return t("verification.form.invalidDate");
  return date > getSeoulDate() ? t("verification.form.futureDate") : undefined;
}
