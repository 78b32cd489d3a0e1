export type HostRoutes = { HostProfile: { hostId: string } };
