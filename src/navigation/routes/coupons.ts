import type { RouteTable } from "../../types/navigation";

export const couponRoutes: RouteTable = {};
