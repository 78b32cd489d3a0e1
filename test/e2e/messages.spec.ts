import { addBooking } from "../support/records";
import { addMessages, addThread } from "../support/threads";
import { expect, getButton, getExactText, getTab, signIn, test } from "./support";
import { submitMessage } from "./support/trips";

function scrollUpTo(page, locator) {
  return expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, -800);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test("a traveller and a host see each other's messages live", async ({
  page,
  secondPage: hostPage,
  createUser,
  publishExperience,
}) => {
  const experience = await publishExperience();
  await signIn(hostPage, experience.host, "/messages");
  await expect(getExactText(hostPage, "No messages yet")).toBeVisible();
  await signIn(page, await createUser(), `/experience/${experience.id}`);

  await getButton(page, "Message host").click();
  await submitMessage(page, "Will I get <b>wet</b>?");
  await getButton(hostPage, /^Sam Traveller.*Will I get <b>wet<\/b>\?/).click();
  await submitMessage(hostPage, "Only a little.");
  await expect(getExactText(page, "Only a little.")).toBeVisible();
  await submitMessage(page, "See you there");
  await expect(getExactText(hostPage, "See you there")).toBeVisible();
});

test("opening a thread clears its unread mark", async ({
  page,
  backend,
  createUser,
  publishExperience,
}) => {
  const user = await createUser();
  const experience = await publishExperience();
  const thread = await addThread(backend, experience, user);
  await addMessages(backend, thread, [
    { senderId: experience.hostId, text: "Bring a towel", sentAt: backend.now() },
  ]);
  await signIn(page, user, "/messages");
  await expect(getTab(page, "Messages, unread")).toBeVisible();

  await getButton(page, /Bring a towel Unread$/).click();
  await expect(getExactText(page, "Bring a towel")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /Bring a towel$/)).toBeVisible();
  await expect(getTab(page, "Messages, unread")).toBeHidden();
});

test("a ticket holder can message the host of an archived listing", async ({
  page,
  backend,
  createUser,
  publishExperience,
}) => {
  const user = await createUser();
  const { id: experienceId, hostId } = await publishExperience({
    status: "archived",
    approvedAt: backend.now(),
  });
  const booking = await addBooking(backend, { userId: user.id, experienceId, hostId });
  await signIn(page, user, `/ticket/${booking.id}`);

  await getButton(page, "Message host").click();
  await expect(page.getByRole("heading", { name: "Harbour Lanterns" })).toBeVisible();
  await submitMessage(page, "Is my ticket still good?");
  await expect(getExactText(page, /^Sent /)).toBeVisible();
});

test("older messages load on request", async ({ page, backend, createUser, publishExperience }) => {
  const user = await createUser();
  const experience = await publishExperience();
  const thread = await addThread(backend, experience, user);
  const messages = Array.from({ length: 31 }, (_, index) => ({
    senderId: experience.hostId,
    text: `Notice ${index + 1}`,
    sentAt: index + 1,
  }));
  await addMessages(backend, thread, messages);
  await signIn(page, user, `/messages/${experience.id}`);

  await scrollUpTo(page, getButton(page, "Show earlier messages"));
  await expect(getExactText(page, "Notice 1")).toBeHidden();
  await getButton(page, "Show earlier messages").click();
  await scrollUpTo(page, getExactText(page, "Notice 1"));
  await expect(getButton(page, "Show earlier messages")).toBeHidden();
});
