import { Platform } from "react-native";
import { ExperienceScreen } from "../../src/screens/feed/ExperienceScreen";
import { anAccount, anExperience, aSlot } from "../support/models";
import { press, renderScreen, screen, updateLive } from "./support";

const experience = anExperience({
  hostName: "Tagus Paddlers",
  videoKey: "kayak.mp4",
  timeZone: "Asia/Tokyo",
});
const experienceId = experience.id;

const slotAt = (time, fields) =>
  aSlot({ startsAt: Date.parse(`2099-01-08T${time}+09:00`), ...fields });
const open = slotAt("07:00", { booked: 3 });
const slots = [open, slotAt("12:00", { booked: 4 }), slotAt("18:00", { callOffReason: "Storm" })];

const openDetail = (options = {}) =>
  renderScreen(ExperienceScreen, {
    params: { experienceId },
    live: {
      [`experiences/${experienceId}`]: experience,
      "slots/of/*": slots,
      "hostProfiles/*": { bio: "Out on the river since 2009.", verified: true },
    },
    ...options,
  });

const button = (name) => screen.queryByRole("button", { name });

test("it shows everything that a traveller decides on", async () => {
  await openDetail();
  for (const text of [
    experience.title,
    experience.description,
    experience.address,
    "3.7 km from Lisbon",
    "Nocturism",
    "2 h",
    "English, Portuguese",
    "Free cancellation until 24 h before",
    "Times are Tokyo time.",
    "Tagus Paddlers",
    "Out on the river since 2009.",
    "€25",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.UNSAFE_getByType("VideoView").props.player.playing).toBe(true);
});

test("the map pins the meeting point, except on Android without a key", async () => {
  await openDetail();
  const pins = screen.UNSAFE_queryAllByType("Marker").map(({ props }) => props.coordinate);
  const meetingPoint = { latitude: experience.lat, longitude: experience.lon };
  expect(pins).toEqual(Platform.OS === "ios" ? [meetingPoint] : []);
});

test("an open date books that date; a full one can't be picked; a called-off one is gone", async () => {
  const { navigated } = await openDetail();
  expect(screen.getByText("1 seat left")).toBeOnTheScreen();
  await press("Thu 8 Jan, 07:00");
  expect(navigated).toHaveBeenCalledWith("Booking", { experienceId, slotId: open.id });
  expect(screen.getByText("Sold out")).toBeOnTheScreen();
  expect(button(/12:00/)).toBeNull();
  expect(screen.queryByText(/18:00/)).toBeNull();
});

test("Save, Message host, the host's card and Book each do their job", async () => {
  const { navigated } = await openDetail();
  for (const name of ["Save", "Message host", /Tagus Paddlers/, "Book"]) await press(name);
  expect(button("Saved")).toBeOnTheScreen();
  expect(navigated.mock.calls).toEqual([
    ["Thread", { experienceId }],
    ["HostProfile", { hostId: experience.hostId }],
    ["Booking", { experienceId }],
  ]);
});

test("its host can neither book nor message", async () => {
  await openDetail({ account: anAccount({ id: experience.hostId, role: "host" }) });
  expect(["Book", "Message host", /07:00/].map(button)).toEqual([null, null, null]);
  expect(screen.getByText(/This is your listing/)).toBeOnTheScreen();
});

test("when it is taken down, the screen says so", async () => {
  const { navigated } = await openDetail();
  await updateLive({ [`experiences/${experienceId}`]: null });
  expect(screen.getByText("This experience isn't available")).toBeOnTheScreen();
  await press("Back to the feed");
  expect(navigated).toHaveBeenCalledWith("Tabs", { screen: "Feed" });
});
