import { act } from "@testing-library/react-native";
import { FirebaseError } from "firebase/app";
import { addDoc, runTransaction } from "firebase/firestore";
import { MESSAGE_LIMIT } from "../../domain/messages/conversation";
import { bookingStop, experienceStop } from "../../domain/trips/stops";
import { wishlistItemFor } from "../../domain/trips/wishlist";
import { OfflineSync } from "../../src/navigation/OfflineSync";
import { ConversationsScreen } from "../../src/screens/messages/ConversationsScreen";
import { ThreadScreen } from "../../src/screens/messages/ThreadScreen";
import { ItineraryScreen } from "../../src/screens/trips/ItineraryScreen";
import { TripsScreen } from "../../src/screens/trips/TripsScreen";
import { networkChanged } from "../../src/store/connection";
import { signedIn } from "../../src/store/session";
import { aBooking, anAccount, anExperience } from "../support/models";
import { aPlan } from "../support/plans";
import { PENDING, press, renderScreen, screen, typeInto, waitFor } from "./support";
import { server } from "./support/server";

const account = anAccount({ id: "sam" });
const kayak = anExperience({ id: "kayak", title: "Night kayak", hostName: "Tagus Paddlers" });
const savedKayak = { "users/sam/wishlist": [wishlistItemFor(kayak, "sam", 1)] };
const DENIED = new FirebaseError("permission-denied", "Missing or insufficient permissions.");

function renderSynced(Screen, options) {
  const Synced = (props) => (
    <>
      <OfflineSync />
      <Screen {...props} />
    </>
  );
  return renderScreen(Synced, { account, ...options });
}

const renderWishlist = (live, options = {}) =>
  renderSynced(TripsScreen, { params: { pane: "wishlist" }, live, ...options });

const stopNames = () =>
  screen
    .getAllByLabelText(/^Move or delete /)
    .map(({ props }) => props.accessibilityLabel.replace("Move or delete ", ""));

beforeEach(() => {
  runTransaction.mockResolvedValue(true);
  jest.spyOn(console, "warn").mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe("the wishlist", () => {
  test("shows a listing's current price, and opens it", async () => {
    const { navigated } = await renderWishlist({
      ...savedKayak,
      "experiences/kayak": { ...kayak, priceMinor: 3000 },
    });
    await press(/from €30 · 2 h/);
    expect(navigated).toHaveBeenCalledWith("Experience", { experienceId: "kayak" });
  });

  test("doesn't claim to be empty when it has never loaded", async () => {
    await renderWishlist({ "users/sam/wishlist": PENDING }, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.queryByText("Nothing saved. Start swiping.")).toBeNull();
  });

  test("listens again after an error", async () => {
    jest.useFakeTimers({ advanceTimers: true });
    await renderWishlist({ "users/sam/wishlist": DENIED });
    expect(screen.getByText("That didn't load")).toBeVisible();
    Object.assign(server.live, savedKayak);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByText("Night kayak")).toBeVisible();
  });

  test("takes back a refused edit, says so, and can send it again", async () => {
    const { store } = await renderWishlist(savedKayak);
    runTransaction.mockRejectedValueOnce(DENIED);
    await press("Remove from wishlist");
    expect(await screen.findAllByText(/“Night kayak” wasn't saved/)).not.toHaveLength(0);
    expect(screen.getByText("No longer available")).toBeVisible();

    await press("Try again");
    await waitFor(() => expect(store.getState().outbox).toEqual([]));
    expect(screen.getByText("Nothing saved. Start swiping.")).toBeVisible();
  });
});

describe("itineraries", () => {
  test("a new one is made offline, and opens at once", async () => {
    const { navigated } = await renderSynced(TripsScreen, { isOnline: false });
    await press("Itineraries", "tab");
    await press("New itinerary");
    await press("Create itinerary");
    expect(await screen.findByText("Lisbon trip")).toBeVisible();
    expect(navigated).toHaveBeenCalledWith("Itinerary", { itineraryId: expect.any(String) });
    expect(screen.getByText(/1 change will be sent/)).toBeVisible();
    expect(runTransaction).not.toHaveBeenCalled();
  });

  test("an acknowledgement that arrives after a change of user stores nothing", async () => {
    let acknowledge;
    runTransaction.mockReturnValueOnce(new Promise((resolve) => (acknowledge = resolve)));
    const { store } = await renderSynced(TripsScreen, { params: { pane: "itineraries" } });
    await press("New itinerary");
    await press("Create itinerary");
    await waitFor(() => expect(runTransaction).toHaveBeenCalled());
    await act(async () => store.dispatch(signedIn("someone-else")));
    await act(async () => acknowledge(true));
    expect(JSON.stringify(store.getState())).not.toContain("Lisbon trip");
  });

  test("stops say what has become of them, and can be reordered", async () => {
    const booking = aBooking({ title: "Fado cellar", status: "refunded" });
    const { itinerary, items } = aPlan(account, [
      [bookingStop(booking), experienceStop(kayak), "Castle"],
    ]);
    await renderSynced(ItineraryScreen, {
      params: { itineraryId: itinerary.id },
      live: {
        "users/sam/itineraries": [itinerary],
        "users/sam/itineraryItems": items,
        "bookings/current": [booking],
      },
    });
    expect(screen.getByText("Refunded")).toBeVisible();
    expect(screen.getByText("No longer available")).toBeVisible();

    await press("Move or delete Fado cellar");
    await press("Move later");
    await press("Done");
    expect(stopNames()).toEqual(["Night kayak", "Fado cellar", "Castle"]);
  });
});

describe("messages", () => {
  const renderThread = (options = {}) =>
    renderSynced(ThreadScreen, {
      params: { experienceId: "kayak" },
      live: { "experiences/kayak": kayak },
      ...options,
    });

  async function send(text) {
    await typeInto("Write a message", text);
    await press("Send");
  }

  test("a host's list has the threads on both sides, and marks the unread", async () => {
    const about = { title: "Night kayak", experienceId: "kayak", lastMessageAt: 5 };
    const from = (senderId) => ({
      ...about,
      id: senderId,
      lastMessage: { senderId, preview: "Olá" },
    });
    const { navigated } = await renderSynced(ConversationsScreen, {
      account: { ...account, role: "host" },
      live: {
        "conversations/host/*": [
          { ...from("ana"), hostId: "sam", travellerId: "ana", travellerName: "Ana" },
          {
            ...about,
            id: "mute",
            hostId: "sam",
            travellerId: "mute",
            travellerName: "Never wrote",
          },
        ],
        "conversations/traveller/*": [
          { ...from("rui"), hostId: "rui", travellerId: "sam", hostName: "Rui" },
        ],
        "users/sam/readMarkers": [{ id: "rui", readUntil: 5 }],
      },
    });
    expect(screen.getByText("Rui")).toBeVisible();
    expect(screen.queryByText("Never wrote")).toBeNull();
    await press(/Unread/);
    expect(navigated).toHaveBeenCalledWith("Thread", { experienceId: "kayak", travellerId: "ana" });
  });

  test("wait offline, then go in order, past one that is refused", async () => {
    const { store } = await renderThread({ isOnline: false });
    await send("  First ");
    await send("Second");
    expect(screen.getAllByText("Waiting to send")).toHaveLength(2);

    addDoc.mockRejectedValueOnce(DENIED);
    await act(async () => store.dispatch(networkChanged(true)));
    expect(await screen.findByText(/^Sent /)).toBeVisible();
    expect(screen.getByText("Not sent")).toBeVisible();
    expect(addDoc.mock.calls.map(([, { text }]) => text)).toEqual(["First", "Second"]);

    await press("Discard");
    expect(screen.queryByText("First")).toBeNull();
  });

  test("text past the limit is kept, with the reason that it can't be sent", async () => {
    await renderThread();
    await send("a".repeat(MESSAGE_LIMIT + 1));
    expect(screen.getByText("That's 1,001 characters. Use at most 1,000.")).toBeVisible();
    expect(addDoc).not.toHaveBeenCalled();
  });

  test("a host can't message themselves", async () => {
    await renderThread({ live: { "experiences/kayak": { ...kayak, hostId: "sam" } } });
    expect(screen.getByText("There's nobody to message here")).toBeVisible();
  });
});
