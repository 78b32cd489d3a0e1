import { liveExperience } from "../../api/experiences";
import { useLive } from "../useLive";

/** What has become of a listing that was saved or planned. Until the server says, neither is set. */
export function useCurrentListing(experienceId: string | undefined) {
  const { data } = useLive(experienceId ? liveExperience(experienceId) : null);
  const listing = data?.status === "approved" ? data : undefined;
  return { listing, isWithdrawn: data !== undefined && !listing };
}
