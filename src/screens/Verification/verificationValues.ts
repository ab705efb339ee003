import { t } from "i18next";
import type { RequestBody, Schemas } from "../../api/types";
import { getSeoulDate } from "../../utils/dates";
import { createListingAddress, type AddressValues } from "../../utils/listing/addressValues";
import { findBusinessNumberError } from "../../utils/verification/businessNumber";
import { parseTypedDate } from "../../utils/parseTypedDate";

export interface VerificationValues extends AddressValues {
  isUnlisted: boolean;
  academy: { id: string; name: string; location?: string; isVerified?: boolean } | null;
  newListing: { type: Schemas["AcademyType"]; name: string; registrationNumber: string };
  businessNo: string;
  representativeName: string;
  openingDateText: string;
}

/** Starts from the earlier verification, if there is one, so a retry needs only the correction. */
export function createVerificationValues(
  earlierVerification?: Schemas["Verification"] | null,
): VerificationValues {
  const { academyId, academyName = "", newListing } = earlierVerification ?? {};
  const {
    type = "studyRoom",
    name = "",
    roadAddress = "",
    registrationNumber = "",
    ...region
  } = newListing ?? {};
  return {
    isUnlisted: Boolean(newListing),
    academy: academyId ? { id: academyId, name: academyName } : null,
    newListing: { type, name, registrationNumber },
    region: newListing ? region : null,
    roadAddress,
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

  return { ...business, newListing: { ...values.newListing, ...createListingAddress(values) } };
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
