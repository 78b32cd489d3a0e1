import { DAY, shiftDay, wallClock } from "../../domain/time";
import { instantOf } from "../../functions/src/platform/zonedTime";
import { addSlot } from "../support/records";
import { readOwnList } from "../support/trips";
import { expect, expectAccessible, getButton, getField, getText, signIn, test } from "./support";

const FALLBACK_MESSAGE = "My brain's buffering. Here are some crowd favourites.";

const getCards = (page) => page.getByRole("listitem");

async function sendPrompt(page, prompt) {
  await getField(page, "Tell me your mood").fill(prompt);
  await getButton(page, "Send").click();
}

test.describe("with 7 chill and 3 rave experiences nearby", () => {
  test.beforeEach(async ({ page, createUser, publishExperience }) => {
    const host = await createUser({ role: "host" });
    for (let number = 1; number <= 10; number++) {
      const [title, tag] = number <= 7 ? ["Slow sauna", "chill"] : ["Quarry techno", "rave"];
      await publishExperience({ host, title: `${title} ${number}`, tags: [tag] });
    }
    await signIn(page, await createUser(), "/bored");
  });

  test("acceptance 9: Chill returns a reply and 5 cards from the catalogue", async ({ page }) => {
    await getButton(page, "Chill").click();
    await expect(getText(page, /Start with “Slow sauna \d” and thank me later\./)).toBeVisible();
    await expect(getCards(page)).toHaveText(Array(5).fill(/Slow sauna/));
    await expectAccessible(page);
  });

  test("a new mood cancels the streaming reply and replaces the cards", async ({ page }) => {
    // The stand-in never completes this response, so any visible text was streamed.
    await sendPrompt(page, "Somewhere to dance [model:stall]");
    await expect(getText(page, "Sleep is a rumour")).toBeVisible();

    const requestAborted = page.waitForEvent("requestfailed", (request) =>
      request.url().endsWith("moodRecommend"),
    );
    await getButton(page, "Rave").click();
    await requestAborted;
    await expect(getCards(page)).toHaveText(Array(3).fill(/Quarry techno/));
    await expect(getText(page, FALLBACK_MESSAGE)).toBeHidden();
  });

  test("a card opens Detail", async ({ page }) => {
    await getButton(page, "Rave").click();
    await getCards(page).first().click();
    await expect(page.getByRole("heading", { name: /Quarry techno/ })).toBeVisible();
  });
});

test("acceptance 10: a model timeout shows the fallback message and the top 5 by bookings", async ({
  page,
  createUser,
  publishExperience,
}) => {
  const host = await createUser({ role: "host" });
  for (const paidBookings of [3, 40, undefined, 12, 1, 25, 7]) {
    await publishExperience({ host, title: `Booked ${paidBookings ?? 0} times`, paidBookings });
  }
  await signIn(page, await createUser(), "/bored");

  await sendPrompt(page, "Surprise me [model:timeout]");

  await expect(getText(page, FALLBACK_MESSAGE)).toBeVisible();
  await expect(getCards(page)).toHaveText(
    [40, 25, 12, 7, 3].map((count) => RegExp(`Booked ${count} times`)),
  );
});

test("Plan my trip saves a two-day draft as an itinerary", async ({
  page,
  backend,
  createUser,
  publishExperience,
}) => {
  const startDate = wallClock(backend.now() + 4 * DAY, "Europe/Lisbon").day;
  for (const [dayIndex, title] of ["Candlelit fado", "Moonlit swim", "After the trip"].entries()) {
    const { id, timeZone } = await publishExperience({ title, tags: ["romantic"] });
    const startsAt = instantOf({ day: shiftDay(startDate, dayIndex), time: "21:30" }, timeZone);
    await addSlot(backend, { experienceId: id, startsAt });
  }
  const user = await createUser();
  await signIn(page, user, "/bored");

  await getButton(page, "Plan my trip").click();
  await getField(page, "Start date").fill(startDate);
  await getButton(page, "Fewer days").click();
  await getButton(page, "Romantic").click();
  await getButton(page, "Draft my trip").click();
  await expect(getButton(page, /21:30, Lisbon time/i)).toHaveText([
    /Candlelit fado/,
    /Moonlit swim/,
  ]);
  await expectAccessible(page);
  await getButton(page, "Save as itinerary").click();

  await expect(page.getByRole("heading", { name: "Romantic trip · Testhaven" })).toBeVisible();
  async function readItemsByDay() {
    const items = await readOwnList(backend, user, "itineraryItems");
    return items.toSorted((a, b) => a.dayIndex - b.dayIndex);
  }
  await expect.poll(readItemsByDay).toMatchObject([
    { title: "Candlelit fado", dayIndex: 0 },
    { title: "Moonlit swim", dayIndex: 1 },
  ]);
});
