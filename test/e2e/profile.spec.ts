import { findNearbyEntries } from "../../functions/src/feed/nearbyEntries";
import { addSlot } from "../support/records";
import { expect, getButton, getField, getText, readField, REFUSALS, signIn, test } from "./support";
import { callCreateBooking } from "./support/checkout";
import { createImageFile, pickFile } from "./support/gallery";

const getTextbox = (page, name) => page.getByRole("textbox", { name, exact: true });

async function saveHostProfile(page, host) {
  await signIn(page, host, `/hosts/${host.id}`);
  await getButton(page, "Edit profile").click();
  await pickFile(page, "Choose a picture", await createImageFile());
  await expect(getButton(page, "Remove picture")).toBeVisible();
  await getField(page, "Bio").fill("Twenty years on the river.");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit profile")).toBeVisible();
}

async function submitAccountDeletion(page, password) {
  await getButton(page, "Delete account").click();
  await getField(page, "Password").fill(password);
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete for good").click();
}

test("a changed name is trimmed and saved", async ({ page, backend, createUser }) => {
  const user = await createUser();
  await signIn(page, user, "/profile");
  await getButton(page, /^Name/).click();
  await getTextbox(page, "Name").fill(" Zoë Nomad ");
  await getButton(page, "Save").click();
  await expect.poll(() => readField(backend, `users/${user.id}`, "displayName")).toBe("Zoë Nomad");
});

test("the home city can be changed", async ({ page, createUser }) => {
  await signIn(page, await createUser(), "/profile");
  await getButton(page, /^Home city/).click();
  await getTextbox(page, "Home city").fill("reykj");
  await getButton(page, /Iceland/).click();
  await expect(getButton(page, /^Home city Reykjav/)).toBeVisible();
});

test("signing out returns to Welcome", async ({ page, createUser }) => {
  await signIn(page, await createUser(), "/profile");
  await getButton(page, "Sign out").click();
  await expect(getButton(page, "Continue with email")).toBeVisible();
});

test("a host's edited bio and avatar are shown to travellers", async ({
  page,
  secondPage: travellerPage,
  createUser,
}) => {
  const host = await createUser({ role: "host" });
  await saveHostProfile(page, host);

  await signIn(travellerPage, await createUser(), `/hosts/${host.id}`);
  await expect(getText(travellerPage, "Twenty years on the river.")).toBeVisible();
  await expect(travellerPage.locator(`img[src*="${host.id}"]`)).toHaveJSProperty(
    "naturalWidth",
    384,
  );
});

test("a host profile lists only approved experiences, newest first", async ({
  page,
  createUser,
  publishExperience,
}) => {
  const { host } = await publishExperience({ title: "Night kayak" });
  await publishExperience({ host, title: "Dawn paddle" });
  await publishExperience({ host, title: "Unpublished draft", status: "draft" });
  await signIn(page, await createUser(), `/hosts/${host.id}`);
  await expect(getButton(page, /· 2 h$/)).toHaveText([/Dawn paddle/, /Night kayak/]);
});

test("account deletion is refused with a wrong password", async ({
  page,
  backend,
  createUser,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  const user = await createUser();
  await signIn(page, user, "/profile");
  await submitAccountDeletion(page, "not-my-password");
  await expect(getText(page, "That isn't your password.")).toBeVisible();
  expect(await readField(backend, `users/${user.id}`, "email")).toBe(user.email);
});

test("account deletion clears the user's data from the device", async ({ page, createUser }) => {
  const user = await createUser();
  await signIn(page, user, "/profile");
  await submitAccountDeletion(page, user.password);
  await expect(getButton(page, "Continue with email")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});

test("deleting a host removes their uploads and listings and refunds their guests", async ({
  page,
  backend,
  town,
  createUser,
  publishExperience,
}) => {
  const { host, id: experienceId } = await publishExperience({ priceMinor: 0 });
  const slot = await addSlot(backend, { experienceId });
  const { bookingId } = await callCreateBooking(await createUser(), slot.id, {
    expectedTotalMinor: 0,
  });
  await saveHostProfile(page, host);
  const avatarUrl = await readField(backend, `hostProfiles/${host.id}`, "avatarUrl");

  await page.goto("/profile");
  await submitAccountDeletion(page, host.password);
  await expect(getButton(page, "Continue with email")).toBeVisible();

  await expect.poll(async () => (await fetch(avatarUrl)).status).toBe(404);
  await expect.poll(() => findNearbyEntries(backend, town)).toEqual([]);
  expect(await readField(backend, `bookings/${bookingId}`, "status")).toBe("refunded");
});
