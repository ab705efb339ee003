export const safetyErrors = {};
