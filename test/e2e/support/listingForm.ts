import { expect } from "@playwright/test";
import { pickFile } from "./gallery";
import { getButton, getField } from "./locators";

export const LISTING_TITLE = "Night kayak with lanterns";

export const pickVideo = (page, file) => pickFile(page, "Choose a video", file);

/** Fills in every required field except the video. The price is €24.50. */
export async function fillListingForm(page, { lat, lon }) {
  // The Photon stand-in has no places near the generated test coordinates.
  const feature = {
    geometry: { coordinates: [lon, lat] },
    properties: { name: "Old Dock", city: "Testhaven" },
  };
  await page.route("**/photon/**", (route) => route.fulfill({ json: { features: [feature] } }));

  await getField(page, "Title").fill(LISTING_TITLE);
  await getField(page, "Description").fill("Paddle out after dark with a lantern on the bow.");
  await getButton(page, "Outdoors").click();
  await getField(page, "Duration in minutes").fill("120");
  await getButton(page, "Meeting point, Choose").click();
  await getField(page, /Search for an address/).fill("old dock");
  await getButton(page, /Old Dock/).click();
  await expect(getButton(page, /^Time zone, .* time$/)).toBeVisible();
  await getField(page, "Price per guest").fill("24,50");
}
