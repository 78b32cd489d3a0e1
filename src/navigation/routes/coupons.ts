import { BatchCodesScreen } from "../../screens/couponConsole/BatchCodesScreen";
import { CouponScreen } from "../../screens/couponConsole/CouponScreen";
import { CouponsScreen } from "../../screens/couponConsole/CouponsScreen";
import { CouponUsesScreen } from "../../screens/couponConsole/CouponUsesScreen";
import { curatorsOnly } from "../../screens/couponConsole/curatorsOnly";
import { EditCouponScreen } from "../../screens/couponConsole/EditCouponScreen";
import { NewCouponScreen } from "../../screens/couponConsole/NewCouponScreen";
import type { RouteTable } from "../../types/navigation";

export const couponRoutes: RouteTable = {
  Coupons: { screen: curatorsOnly(CouponsScreen), path: "curator/coupons" },
  NewCoupon: { screen: curatorsOnly(NewCouponScreen), path: "curator/new-coupon" },
  Coupon: { screen: curatorsOnly(CouponScreen), path: "curator/coupons/:campaignId" },
  EditCoupon: { screen: curatorsOnly(EditCouponScreen), path: "curator/coupons/:campaignId/edit" },
  CouponUses: { screen: curatorsOnly(CouponUsesScreen), path: "curator/coupons/:campaignId/uses" },
  BatchCodes: { screen: curatorsOnly(BatchCodesScreen), path: "curator/coupons/:campaignId/codes" },
};
