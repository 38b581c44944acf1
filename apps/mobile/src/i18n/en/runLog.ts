export const runLog = {};
