export type HostRoutes = {
  HostProfile: { hostId: string };
  EditHostProfile: undefined;
  DeleteAccount: undefined;
  Studio: undefined;
  Listing: { experienceId: string };
  /** Without an id, it makes a new listing. */
  ListingForm: { experienceId?: string } | undefined;
  GuestList: { slotId: string };
  ReviewQueue: undefined;
  Review: { experienceId: string };
};
