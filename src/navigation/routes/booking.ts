import type { RouteTable } from "../../types/navigation";

export const bookingRoutes: RouteTable = {};
