/** The effective date of LEGAL_TEXTS. A user who accepted another version is asked again. */
export const TERMS_VERSION = "2027-01-09";
