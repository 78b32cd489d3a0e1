/** A `campaignId` is a public code, or a batch's id. */
export type CouponRoutes = {
  Coupons: undefined;
  /** `like` names a campaign whose terms the form starts from. */
  NewCoupon: { like?: string } | undefined;
  Coupon: { campaignId: string };
  EditCoupon: { campaignId: string };
  CouponUses: { campaignId: string };
  BatchCodes: { campaignId: string };
};
