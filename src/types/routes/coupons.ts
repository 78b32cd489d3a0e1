export type CouponRoutes = { Coupons: undefined };
