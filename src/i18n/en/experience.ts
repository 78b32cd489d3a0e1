export const experience = {} as const;
