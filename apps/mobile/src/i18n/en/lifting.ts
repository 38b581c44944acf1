export const lifting = {};
