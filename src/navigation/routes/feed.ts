import type { RouteTable, TabTable } from "../../types/navigation";

export const feedRoutes: RouteTable = {};

export const feedTabs: TabTable = {};
