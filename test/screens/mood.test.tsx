import { act } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking } from "react-native";
import { Refusal } from "../../domain/refusal";
import { useIncomingShares } from "../../src/hooks/imports/useIncomingShares";
import { ImportScreen } from "../../src/screens/imports/ImportScreen";
import { MoodScreen } from "../../src/screens/mood/MoodScreen";
import { PlanTripScreen } from "../../src/screens/mood/PlanTripScreen";
import { selectOwn } from "../../src/store/ownLists";
import { anExperience } from "../support/models";
import { press, renderScreen, screen, typeInto } from "./support";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const kayak = anExperience();
const live = { [`experiences/${kayak.id}`]: kayak };
const recommendation = { source: "model", reply: "Go and float.", recommendedIds: [kayak.id] };
const NEEDS_CONNECTION = "This needs a connection. Reconnect and try again.";

describe("Bored AI", () => {
  test("a new mood aborts the streaming reply", async () => {
    async function* streamWithoutEnding() {
      yield* ["Chaos? ", "Finally"];
      await new Promise(() => {});
    }
    const moodRecommend = jest
      .fn(() => recommendation)
      .mockReturnValueOnce({ stream: streamWithoutEnding(), data: new Promise(() => {}) });
    const { navigated } = await renderScreen(MoodScreen, { live, calls: { moodRecommend } });

    await press("Chaos");
    await screen.findByText("Chaos? Finally");
    await press("Chill");
    await press(/Lantern kayak/);

    expect(moodRecommend.mock.calls.map(([{ mood }, signal]) => [mood, signal.aborted])).toEqual([
      ["chaos", true],
      ["chill", false],
    ]);
    expect(screen.queryByText("Chaos? Finally")).toBeNull();
    expect(navigated).toHaveBeenCalledWith("Experience", { experienceId: kayak.id });
  });

  test.each([
    ["a refusal", new Refusal("rate-limited", "Try again in 3 min."), "Try again in 3 min."],
    ["a truncated stream", { stream: ["Well, "], data: new Promise(() => {}) }, NEEDS_CONNECTION],
  ])("after %s, the same prompt can be retried", async (_, firstResponse, message) => {
    const moodRecommend = jest.fn(() => recommendation).mockReturnValueOnce(firstResponse);
    await renderScreen(MoodScreen, { live, calls: { moodRecommend } });

    await typeInto("Tell me your mood", " Hungover ");
    await press("Send");
    await screen.findByText(message);
    await press("Try again");

    await screen.findByText("Go and float.");
    expect(moodRecommend.mock.calls[1][0]).toEqual({
      prompt: "Hungover",
      lat: 38.7078,
      lon: -9.1366,
    });
  });

  test("Send is disabled above 500 characters", async () => {
    await renderScreen(MoodScreen);
    await typeInto("Tell me your mood", "a".repeat(501));
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("sends no request while offline", async () => {
    const moodRecommend = jest.fn();
    await renderScreen(MoodScreen, { isOnline: false, calls: { moodRecommend } });
    await press("Rave");

    await screen.findByText(NEEDS_CONNECTION);
    expect(moodRecommend).not.toHaveBeenCalled();
  });
});

describe("Plan my trip", () => {
  test("saves each stop on its day, with its time in the venue's time zone", async () => {
    const stops = [{ experienceId: kayak.id, dayIndex: 1, startsAt: Date.UTC(2099, 6, 1, 20, 30) }];
    const planTrip = jest.fn(() => ({ ...recommendation, stops }));
    const { store, navigated } = await renderScreen(PlanTripScreen, {
      live,
      params: { mood: "chill" },
      calls: { planTrip },
    });

    await press("Draft my trip");
    expect(await screen.findAllByText(/A free day/)).toHaveLength(2);
    await press("Save as itinerary");

    const [itinerary] = selectOwn.itineraries(store.getState());
    expect(itinerary).toMatchObject({
      title: "Chill trip · Lisbon",
      days: 3,
      startDate: planTrip.mock.calls[0][0].startDate,
    });
    expect(selectOwn.itineraryItems(store.getState())).toMatchObject([
      { experienceId: kayak.id, dayIndex: 1, note: "Suggested start: 21:30, Lisbon time" },
    ]);
    expect(navigated).toHaveBeenCalledWith("Itinerary", { itineraryId: itinerary.id });
  });

  test("shows the favourites when the model fails, with a way back to the form", async () => {
    const planTrip = { ...recommendation, source: "favourites", stops: [] };
    await renderScreen(PlanTripScreen, { live, calls: { planTrip } });

    await press("More days");
    await press("Draft my trip");
    await screen.findByText("My brain's buffering. Here are some crowd favourites.");
    expect(screen.getByText(kayak.title)).toBeOnTheScreen();
    expect(screen.queryByText("Save as itinerary")).toBeNull();

    await press("Change dates or mood");
    expect(screen.getByText("4")).toBeOnTheScreen();
  });
});

describe("Import from socials", () => {
  const text = "So good https://vm.tiktok.com/ZMabc/";
  const post = { platform: "tiktok", url: "https://www.tiktok.com/@a/video/1", caption: "Paddles" };
  const matchImport = { experienceIds: [kayak.id] };

  test("opens for the share that started the app and for a later one, once each", async () => {
    const mockShare = (...values) =>
      getSharedPayloads.mockReturnValueOnce(values.map((value) => ({ value })));
    const openLink = (url) =>
      act(async () =>
        Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
      );

    mockShare(text);
    const { navigated } = await renderScreen(function SignedIn() {
      useIncomingShares();
      return null;
    });
    mockShare("Look", "https://www.instagram.com/p/abc/");
    await openLink("oddjaunt://expo-sharing");
    await openLink("oddjaunt://feed");

    expect(navigated.mock.calls).toEqual([
      ["Import", { text }],
      ["Import", { text: "Look https://www.instagram.com/p/abc/" }],
    ]);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(2);
  });

  test("previews a share without a tap", async () => {
    const importSocial = jest.fn(() => post);
    const { navigated } = await renderScreen(ImportScreen, {
      live,
      params: { text },
      calls: { importSocial, matchImport },
    });

    await press(/Lantern kayak/);

    expect(importSocial.mock.calls).toMatchObject([[{ url: text }]]);
    expect(screen.getByRole("button", { name: "Type the place" })).toBeOnTheScreen();
    expect(navigated).toHaveBeenCalledWith("Experience", { experienceId: kayak.id });
  });

  test("keeps a share that arrives offline", async () => {
    await renderScreen(ImportScreen, { isOnline: false, params: { text } });
    await screen.findByText(NEEDS_CONNECTION);
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  test("Paste reports an empty clipboard", async () => {
    getStringAsync.mockResolvedValueOnce("");
    await renderScreen(ImportScreen);
    await press("Paste");
    expect(await screen.findByText("Paste a link first.")).toBeOnTheScreen();
  });

  test("Paste previews the link on the clipboard", async () => {
    getStringAsync.mockResolvedValueOnce(text);
    await renderScreen(ImportScreen, { live, calls: { importSocial: post, matchImport } });

    await press("Paste");

    expect(await screen.findByText(kayak.title)).toBeOnTheScreen();
    expect(screen.getByText("Paddles")).toBeOnTheScreen();
  });
});
