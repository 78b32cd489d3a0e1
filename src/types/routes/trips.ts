export type TripRoutes = {
  Itinerary: { itineraryId: string };
  /** Without `travellerId`, it is the signed-in user's own thread with the experience's host. */
  Thread: { experienceId: string; travellerId?: string };
};
