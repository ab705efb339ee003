/** The effective date of the texts in the app's `legal` locale files. */
export const TERMS_VERSION = "2027-01-08";
