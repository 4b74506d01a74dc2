export const huddles = {} as const;
