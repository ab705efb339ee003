export const rosterErrors = {};
