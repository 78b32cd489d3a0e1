export const coupon = {} as const;
