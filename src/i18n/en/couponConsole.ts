export const couponConsole = {} as const;
