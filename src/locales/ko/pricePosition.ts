export const pricePosition = {};
