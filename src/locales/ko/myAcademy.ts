export const myAcademy = {};
