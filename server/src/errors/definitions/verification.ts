export const verificationErrors = {};
