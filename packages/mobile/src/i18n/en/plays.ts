export const plays = {};
