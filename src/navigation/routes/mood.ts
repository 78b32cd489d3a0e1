import type { RouteTable, TabTable } from "../../types/navigation";

export const moodRoutes: RouteTable = {};

export const moodTabs: TabTable = {};
