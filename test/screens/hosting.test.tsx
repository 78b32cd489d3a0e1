import { act, fireEventAsync } from "@testing-library/react-native";
import * as picker from "expo-image-picker";
import * as auth from "firebase/auth";
import { runTransaction } from "firebase/firestore";
import { Linking, Platform } from "react-native";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { MEGABYTE } from "../../domain/catalogue/clip";
import { Refusal } from "../../domain/refusal";
import { DeleteAccountScreen } from "../../src/screens/profile/DeleteAccountScreen";
import { EditHostProfileScreen } from "../../src/screens/profile/EditHostProfileScreen";
import { HostProfileScreen } from "../../src/screens/profile/HostProfileScreen";
import { ProfileScreen } from "../../src/screens/profile/ProfileScreen";
import { ReviewQueueScreen } from "../../src/screens/review/ReviewQueueScreen";
import { ReviewScreen } from "../../src/screens/review/ReviewScreen";
import { GuestListScreen } from "../../src/screens/studio/GuestListScreen";
import { ListingFormScreen } from "../../src/screens/studio/ListingFormScreen";
import { ListingScreen } from "../../src/screens/studio/ListingScreen";
import { StudioScreen } from "../../src/screens/studio/StudioScreen";
import { anAccount, anExperience, aSlot } from "../support/models";
import { PENDING, press, renderScreen, screen, typeInto, updateLive } from "./support";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("../../src/device/firstFrame", () => ({ firstFrameOf: async () => "frame" }));
jest.mock("../../src/device/jpeg", () => ({ saveAsJpeg: async () => "file:///still.jpg" }));

const host = anAccount({ role: "host" });
const curator = anAccount({ role: "curator" });
const listing = anExperience({
  hostId: host.id,
  videoId: "clip",
  posterKey: "old.jpg",
  approvedAt: 1,
});
const listingPath = `experiences/${listing.id}`;
const profile = { userId: host.id, name: "Tagus Paddlers", bio: "We paddle.", avatarUrl: "" };

const batch = { set: jest.fn(), update: jest.fn() };
runTransaction.mockImplementation((_firestore, work) => work(batch));
const getLastUpdate = () => batch.update.mock.lastCall?.[1];

const renderWithListing = (Screen, { live, ...options } = {}) =>
  renderScreen(Screen, {
    account: host,
    params: { experienceId: listing.id, hostId: host.id, slotId: "date" },
    live: {
      experiences: [listing],
      [listingPath]: listing,
      [`hostProfiles/${host.id}`]: profile,
      ...live,
    },
    ...options,
  });

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

function pickAsset(label, asset = {}) {
  const portrait = { uri: "file:///clip.mov", width: 1080, height: 1920, duration: 30_000 };
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...portrait, ...asset }] });
  return press(label);
}

describe("the listing form", () => {
  it("validates picker assets whose duration is in milliseconds", async () => {
    await renderWithListing(ListingFormScreen);
    for (const [asset, expectedMessage] of [
      [{ width: 1920, height: 1080 }, /isn't vertical/],
      [{ duration: 4000 }, /is 4 s long/],
      [{ duration: 91_000 }, /is 91 s long/],
      [{ fileSize: 201 * MEGABYTE }, /is 201 MB/],
      [{ width: 0, height: 0, duration: 0 }, /can't be played/],
      [{ duration: 90_033 }, /^90 s · uploads/],
    ]) {
      await pickAsset("Replace video", asset);
      await expectText(expectedMessage);
    }
  });

  it("links to the settings when photo library permission is denied", async () => {
    await renderWithListing(ListingFormScreen);
    picker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await press("Replace video");
    await expectText("Allow access to upload videos");
    await press("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("uploads a new video only after the warning, and shows its progress", async () => {
    const { services } = await renderWithListing(ListingFormScreen);
    let finishUpload;
    services.media.upload
      .mockResolvedValueOnce("still.jpg")
      .mockImplementationOnce((_, onProgress) => {
        onProgress(0.4);
        return new Promise((resolve) => (finishUpload = resolve));
      });
    await pickAsset("Replace video");
    await press("Save");
    await press("Keep editing");
    expect(services.media.upload).not.toHaveBeenCalled();

    await press("Save");
    await press("Save and send");
    expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
    await act(async () => finishUpload("clip.mov"));
    const video = batch.set.mock.lastCall[1];
    expect(video).toMatchObject({
      status: "ready",
      storageKey: "clip.mov",
      thumbnailKey: "still.jpg",
    });
    expect(getLastUpdate()).toMatchObject({ status: "pending", videoId: video.id });
  });

  it("says that uploads are unavailable without a media store", async () => {
    await renderWithListing(ListingFormScreen, { services: { media: null } });
    await expectText(/Video uploads are unavailable/);
  });

  it("rejects an ambiguous price", async () => {
    await renderWithListing(ListingFormScreen);
    await typeInto("Price per guest", "1,250");
    await press("Save");
    await expectText(/Do you mean 1250 or 1.25/);
  });

  it("keeps the input when saving fails", async () => {
    await renderWithListing(ListingFormScreen, { isOnline: false });
    await typeInto("Price per guest", "12,50");
    await press("Save");
    await expectText(/needs a connection/);
    expect(screen.getByLabelText("Price per guest")).toHaveDisplayValue("12,50");
  });
});

it("the studio goes from loading to empty to listings with their status and reason", async () => {
  await renderWithListing(StudioScreen, { live: { "experiences/of/*": PENDING } });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  await updateLive({ "experiences/of/*": [] });
  await expectText("No listings yet");
  await updateLive({
    "experiences/of/*": [{ ...listing, status: "rejected", rejectReason: "Too dark" }],
  });
  await expectText("Rejected");
  await expectText("Too dark");
});

it("a listing shows its slots in the venue's time zone", async () => {
  const live = {
    [listingPath]: { ...listing, timeZone: "Asia/Tokyo" },
    "slots/upcoming/*": [aSlot({ startsAt: Date.parse("2047-01-02T22:00Z") })],
  };
  await renderWithListing(ListingScreen, { live });
  await expectText("Thu 3 Jan, 07:00");
});

it("weekly slots are added with the native time picker", async () => {
  const addSlots = jest.fn(() => ({ added: 5 }));
  await renderWithListing(ListingScreen, { calls: { addSlots } });
  await press("Add dates");
  if (Platform.OS === "android") await press(/^Start time/);
  const timePicker =
    DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.getByLabelText("Start time").props;
  await act(async () => timePicker.onValueChange({}, new Date(2000, 0, 1, 21, 30)));
  await press("Repeat weekly", "switch");
  await press("More weeks");
  await press("Add 5 dates");
  expect(addSlots.mock.lastCall[0]).toMatchObject({ time: "21:30", weeks: 5, capacity: 8 });
});

it("a guest list shows why a capacity change was refused", async () => {
  const items = [{ name: "Imogen", guests: 2, status: "paid", reference: "K7QM-4XTD" }];
  await renderWithListing(GuestListScreen, {
    live: { "slots/date": aSlot({ id: "date", experienceId: listing.id, booked: 2 }) },
    calls: { listGuests: { items }, resizeSlot: new Refusal("conflict", "2 seats are booked.") },
  });
  await expectText("2 guests · K7QM-4XTD");
  await press(/Change seats/);
  await typeInto("Seats", "1");
  await press("Save");
  await expectText("2 seats are booked.");
});

it.each([
  [StudioScreen, "This is for hosts"],
  [ListingScreen, "We couldn't find that listing"],
  [ReviewQueueScreen, "This is for curators"],
])("%p denies access to a traveller", async (Screen, text) => {
  await renderWithListing(Screen, { account: anAccount() });
  await expectText(text);
});

describe("a submission with an invalid currency", () => {
  const invalidListing = {
    ...listing,
    status: "pending",
    currency: "ZZZ",
    videoKey: "previous.mp4",
  };

  it("doesn't break the queue", async () => {
    const { navigated } = await renderWithListing(ReviewQueueScreen, {
      account: curator,
      live: { "experiences/pending/*": [invalidListing] },
    });
    await press(new RegExp(invalidListing.title));
    expect(navigated).toHaveBeenCalledWith("Review", { experienceId: invalidListing.id });
  });

  it("is flagged, and plays the video that was submitted", async () => {
    await renderWithListing(ReviewScreen, {
      account: curator,
      live: { [listingPath]: invalidListing, "videos/clip": { storageKey: "new.mp4" } },
    });
    await expectText(/has to correct “currency”/);
    expect(screen.UNSAFE_getByType("VideoView").props.player.source.uri).toMatch(/new.mp4$/);
  });
});

it("messaging a host with several listings asks which one it is about", async () => {
  const other = anExperience({ title: "Dawn paddle" });
  const { navigated } = await renderWithListing(HostProfileScreen, {
    account: anAccount(),
    live: { "experiences/publishedBy/*": [listing, other] },
  });
  await expectText("We paddle.");
  await press("Message host");
  await fireEventAsync.press(screen.getAllByRole("button", { name: /Dawn paddle/ }).at(-1));
  expect(navigated).toHaveBeenCalledWith("Thread", { experienceId: other.id });
});

it("a host's new picture replaces the old one in the store", async () => {
  const { services } = await renderWithListing(EditHostProfileScreen, {
    live: { [`hostProfiles/${host.id}`]: { ...profile, avatarKey: "old.jpg" } },
  });
  services.media.upload.mockResolvedValue("new.jpg");
  services.media.remove.mockResolvedValue();
  await pickAsset("Choose a picture");
  await press("Save");
  expect(getLastUpdate()).toMatchObject({
    avatarKey: "new.jpg",
    avatarUrl: "https://media.test/new.jpg",
  });
  expect(services.media.remove).toHaveBeenCalledWith("old.jpg");
});

it.each([
  ["traveller", ["Become a host"]],
  ["host", ["Host studio"]],
  ["curator", ["Review queue", "Coupons"]],
])("a %s's profile offers %j", async (role, expectedEntries) => {
  await renderWithListing(ProfileScreen, { account: anAccount({ role }) });
  const entries = ["Become a host", "Host studio", "Review queue", "Coupons"];
  expect(entries.filter((text) => screen.queryByText(text))).toEqual(expectedEntries);
});

it("an Apple user retries a failed deletion without reauthenticating again", async () => {
  function AsAppleUser() {
    auth.getAuth().currentUser.providerData = [{ providerId: "apple.com" }];
    return <DeleteAccountScreen />;
  }
  const deleteAccount = jest
    .fn()
    .mockReturnValueOnce(new Refusal("unavailable", "Not all gone yet."));
  const services = { tokenSources: { apple: async () => ({ idToken: "from-apple" }) } };
  await renderWithListing(AsAppleUser, { services, calls: { deleteAccount } });
  await expectText(/Apple will still list Oddjaunt/);

  await press("Delete my account");
  await press("Keep my account");
  expect(deleteAccount).not.toHaveBeenCalled();
  await press("Delete my account");
  await press("Delete for good");
  await expectText("Not all gone yet.");
  await press("Delete my account");

  await expectText("Your account has been deleted.");
  expect(auth.reauthenticateWithCredential).toHaveBeenCalledTimes(1);
  expect(auth.signOut).toHaveBeenCalled();
});
