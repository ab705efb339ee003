export const editQueue = {};
