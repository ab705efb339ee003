export const academyDetail = {};
