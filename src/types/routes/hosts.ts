export type HostRoutes = {
  HostProfile: { hostId: string };
  EditHostProfile: undefined;
  DeleteAccount: undefined;
  Studio: undefined;
  NewListing: undefined;
  Listing: { experienceId: string };
  EditListing: { experienceId: string };
  GuestList: { slotId: string };
  ReviewQueue: undefined;
  Review: { experienceId: string };
};
