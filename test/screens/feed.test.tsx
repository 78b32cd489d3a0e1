import { act, fireEventAsync } from "@testing-library/react-native";
import { FirebaseError } from "firebase/app";
import { AppState, RefreshControl, Share } from "react-native";
import { fetchFeedPage } from "../../src/api/feed";
import { FeedScreen } from "../../src/screens/feed/FeedScreen";
import { networkChanged } from "../../src/store/connection";
import { locationToggled, positionRead } from "../../src/store/preferences";
import { anAccount, anExperience } from "../support/models";
import { press, renderScreen, screen, waitFor } from "./support";

jest.mock("../../src/api/feed", () => ({ fetchFeedPage: jest.fn() }));

const HEIGHT = 700;

const stop = (name) =>
  anExperience({ title: `Stop ${name}`, videoKey: `${name}.mp4`, hostName: "Tagus Paddlers" });
const STOPS = Array.from({ length: 12 }, (_, rank) => stop(rank));

function serve(listings) {
  fetchFeedPage.mockImplementation(async (_search, cursor) => {
    const end = (cursor?.start ?? 0) + 10;
    const next = end < listings.length ? { start: end } : undefined;
    return { experiences: listings.slice(end - 10, end), radiusKm: 50, next };
  });
}

const pager = () => screen.getByLabelText("Videos of experiences");
const showing = (name) => screen.findByRole("button", { name: `Stop ${name}, details` });
const players = () => screen.UNSAFE_queryAllByType("VideoView").map(({ props }) => props.player);
const clipOf = (player) => player.source.uri.replace("https://media.test/", "");
const playing = () => players().filter((player) => player.playing);

async function scrollThrough(...pages) {
  for (const page of pages) {
    await fireEventAsync.scroll(pager(), { nativeEvent: { contentOffset: { y: page * HEIGHT } } });
  }
}

async function openFeed(options = {}) {
  const opened = await renderScreen(FeedScreen, options);
  await fireEventAsync(pager(), "layout", { nativeEvent: { layout: { height: HEIGHT } } });
  await showing(0);
  return opened;
}

beforeEach(() => serve(STOPS));

test("an item's buttons lead to its details, booking, host and link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { navigated } = await openFeed();
  const experienceId = STOPS[0].id;

  for (const name of ["Stop 0, details", "Book", /host profile/, "Share"]) await press(name);

  expect(navigated.mock.calls).toEqual([
    ["Experience", { experienceId }],
    ["Booking", { experienceId }],
    ["HostProfile", { hostId: "some-host" }],
  ]);
  expect(share.mock.lastCall[0].message).toContain(`oddjaunt://experience/${experienceId}`);
});

test("the next clip starts, silent, as a drag reveals it, and the last stops once it has gone", async () => {
  await openFeed();
  await press("Unmute");
  const heard = () => playing().map((player) => [clipOf(player), !player.muted]);
  expect(heard()).toEqual([["0.mp4", true]]);

  await scrollThrough(0.2);
  expect(heard()).toEqual([
    ["0.mp4", true],
    ["1.mp4", false],
  ]);

  await scrollThrough(0.7, 1);
  expect(heard()).toEqual([["1.mp4", true]]);
});

test("the same three players serve every page, through to the end card", async () => {
  await openFeed();
  await scrollThrough(1);
  const pool = players();
  expect(fetchFeedPage).toHaveBeenCalledTimes(1);

  await scrollThrough(2, 3, 4, 5, 6, 7, 8, 9, 10);
  await showing(10);
  expect(new Set([...pool, ...players()]).size).toBe(3);
  expect(playing().map(clipOf)).toEqual(["10.mp4"]);

  await scrollThrough(11, 12);
  expect(screen.getByText("You've seen all 12 adventures within 50 km.")).toBeOnTheScreen();
  expect(playing()).toEqual([]);
});

test("a tap pauses, and so does leaving the app", async () => {
  await openFeed();
  await press("Pause video");
  expect(playing()).toEqual([]);
  await press("Play video");
  expect(playing()).toHaveLength(1);

  AppState.currentState = "background";
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, notify]) => notify()));
  expect(playing()).toEqual([]);
});

test("a clip that fails offline asks to reconnect, and plays once the phone has", async () => {
  const { store } = await openFeed({ isOnline: false });
  await act(async () => players()[0].emit("statusChange", { status: "error" }));
  expect(screen.getByText("Reconnect to watch this one")).toBeOnTheScreen();

  await act(async () => store.dispatch(networkChanged(true)));
  expect(screen.getByRole("button", { name: "Pause video" })).toBeOnTheScreen();
  expect(playing().map(clipOf)).toEqual(["0.mp4"]);
});

test("a page that fails to load can be tried again, and never reads as the end", async () => {
  await openFeed();
  fetchFeedPage.mockRejectedValueOnce(new FirebaseError("unavailable", "No connection."));
  await scrollThrough(6, 10);
  await screen.findByText("You're offline");

  await press("Try again");
  expect(await showing(10)).toBeOnTheScreen();
});

test("pulling down brings in a newcomer", async () => {
  await openFeed();
  serve([stop("new"), ...STOPS]);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await showing("new")).toBeOnTheScreen();
});

test("with location on, a wobble reloads nothing and a stroll keeps the place", async () => {
  const at = (lat) => positionRead({ lat, lon: -9.1 });
  const { store } = await openFeed({ actions: [locationToggled(true), at(38.7)] });
  await scrollThrough(1, 2);

  await act(async () => store.dispatch(at(38.7003)));
  expect(fetchFeedPage).toHaveBeenCalledTimes(1);

  serve([stop("new"), ...STOPS]);
  await act(async () => store.dispatch(at(38.71)));
  await waitFor(() => expect(store.getState().feed.kept.origin.lat).toBe(38.71));
  expect(await showing(2)).toBeOnTheScreen();
});

test("a host can't book their own listing", async () => {
  await openFeed({ account: anAccount({ id: "some-host", role: "host" }) });
  expect(screen.getByText("Your listing")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
});

test("with no media store, it says that video is unavailable and still books", async () => {
  await openFeed({ services: { media: null } });
  expect(screen.getByText("Video is unavailable")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book" })).toBeOnTheScreen();
  expect(players()).toEqual([]);
});
