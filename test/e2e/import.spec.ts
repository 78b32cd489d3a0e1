import { addPlan, readOwnList } from "../support/trips";
import {
  callAs,
  expect,
  expectAccessible,
  getButton,
  getExactText,
  getField,
  getText,
  REFUSALS,
  signIn,
  test,
} from "./support";

const getThumbnail = (page) => page.getByRole("img", { name: "The post's thumbnail" });

async function previewLink(page, user, text) {
  await signIn(page, user, "/bored");
  await getButton(page, /^Import from socials/).click();
  await getField(page, "TikTok or Instagram link").fill(text);
  await getButton(page, "Preview").click();
}

test("acceptance 11: an Instagram link shows a preview whose place can be added to an itinerary day", async ({
  page,
  backend,
  user,
}) => {
  const itinerary = await addPlan(backend, user, [[], [], []]);
  await previewLink(page, user, "We have to go! https://www.instagram.com/p/pin/?igsh=MWx0");
  await expect(getText(page, "Gongs at sunrise & the whole city")).toBeVisible();
  await expect(getThumbnail(page)).not.toHaveJSProperty("naturalWidth", 0);
  await expect(getExactText(page, "Miradouro da Senhora do Monte")).toBeVisible();
  await expect(page.getByRole("listitem").first()).toContainText(
    "Sunrise gongs on the highest hill",
  );
  await expectAccessible(page);

  await getButton(page, "Add place to itinerary").click();
  await getButton(page, /^Day 2/).click();
  await getButton(page, "Add to day 2").click();

  await expect
    .poll(() => readOwnList(backend, user, "itineraryItems"))
    .toMatchObject([
      {
        itineraryId: itinerary.id,
        dayIndex: 1,
        placeName: "Miradouro da Senhora do Monte",
        placeLat: 38.7191,
        sourceUrl: "https://www.instagram.com/p/pin/",
      },
    ]);
});

test("acceptance 11: a non-social link shows the unsupported message", async ({
  page,
  user,
  allowErrors,
}) => {
  allowErrors(REFUSALS);
  await previewLink(page, user, "https://videos.example/watch?v=1");
  await expect(getText(page, "That link isn't from a supported platform.")).toBeVisible();
});

test("an expired thumbnail is hidden without an error message", async ({
  page,
  user,
  allowErrors,
}) => {
  allowErrors(/expired\.jpg/);
  await previewLink(page, user, "instagram.com/reel/expired");
  await expect(getExactText(page, "Alfama")).toBeVisible();
  await expect(getThumbnail(page)).toHaveCount(0);
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("correcting the guessed place updates the matches", async ({ page, user }) => {
  await previewLink(page, user, "instagram.com/p/pin");
  await getButton(page, "Change").click();
  await getField(page, "Place").fill("belem tow");
  await getButton(page, /^Belém Tower/).click();
  await expect(page.getByRole("list")).toContainText("Floating sauna off Belém");
});

test("a post behind a login page lets the user type the place", async ({ page, backend, user }) => {
  await previewLink(page, user, "https://www.instagram.com/p/private/");
  await expect(getText(page, "Instagram didn't share this post's details.")).toBeVisible();
  await getButton(page, "Type the place").click();
  await getField(page, "Place").fill("Aunt Zuzu's roof");
  await getButton(page, "Use “Aunt Zuzu's roof” as typed").click();
  await getButton(page, "Add place to itinerary").click();
  await getButton(page, "Create and add").click();

  await expect
    .poll(() => readOwnList(backend, user, "itineraryItems"))
    .toMatchObject([{ placeName: "Aunt Zuzu's roof" }]);
});

test("account deletion removes imports and mood sessions", async ({
  backend,
  town: { lat, lon },
  user,
  publishExperience,
}) => {
  await publishExperience();
  await callAs(user, "importSocial", { url: "https://vm.tiktok.com/ZMabc123/" });
  await callAs(user, "moodRecommend", { mood: "chill", lat, lon });
  expect(await readOwnList(backend, user, "imports")).toHaveLength(1);
  expect(await readOwnList(backend, user, "moodSessions")).toHaveLength(1);

  await callAs(user, "deleteAccount");

  expect(await readOwnList(backend, user, "imports")).toEqual([]);
  expect(await readOwnList(backend, user, "moodSessions")).toEqual([]);
});
