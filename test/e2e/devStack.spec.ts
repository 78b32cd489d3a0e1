import logins from "../../dev/accounts.json";
import { SAMPLE_CITIES } from "../../dev/catalogue";
import { distanceKm } from "../../domain/distance";
import { expect, signIn, test } from "./support";

test("a test login opens on Lisbon's nearest sample experience", async ({ page }) => {
  const [lisbon] = SAMPLE_CITIES;
  const [nearest] = lisbon.listings.toSorted(
    (a, b) => distanceKm(lisbon, a) - distanceKm(lisbon, b),
  );
  await signIn(page, logins[0]);
  await expect(page.getByText(nearest.title)).toBeInViewport();
});
