/** Bad input, with the message that the app would show. */
export class InputProblem extends Error {}

export const printLine = (value: unknown): void => console.log(JSON.stringify(value));
