/** `process.env`, whose values Expo's declarations widen to `any`. */
export const environment: Partial<Record<string, string>> = process.env;
