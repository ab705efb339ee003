export const studentHome = {};
