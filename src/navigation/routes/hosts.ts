import type { RouteTable, TabTable } from "../../types/navigation";

export const hostRoutes: RouteTable = {};

export const hostTabs: TabTable = {};
