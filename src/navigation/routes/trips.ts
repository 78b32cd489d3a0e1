import type { RouteTable, TabTable } from "../../types/navigation";

export const tripRoutes: RouteTable = {};

export const tripTabs: TabTable = {};
