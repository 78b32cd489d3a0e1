import { Refusal } from "../../domain/refusal";
import { DAY } from "../../domain/time";
import { BookingScreen } from "../../src/screens/booking/BookingScreen";
import { BookingsPane } from "../../src/screens/booking/BookingsPane";
import { TicketScreen } from "../../src/screens/booking/TicketScreen";
import { offerArrived } from "../../src/store/checkout";
import { aBooking, aCoupon, anExperience, aSlot } from "../support/models";
import { press, renderScreen, screen, updateLive } from "./support";

const experience = anExperience();
const soldOutSlot = aSlot({ booked: 4 });
const openSlot = aSlot({ startsAt: Date.now() + 4 * DAY });

const renderBooking = (options = {}, slots = [soldOutSlot, openSlot]) =>
  renderScreen(BookingScreen, {
    params: { experienceId: experience.id },
    live: { [`experiences/${experience.id}`]: experience, "slots/of/*": slots },
    ...options,
  });

const renderTicket = (booking, params = {}, options = {}) =>
  renderScreen(TicketScreen, {
    params: { bookingId: booking.id, ...params },
    live: { [`bookings/${booking.id}`]: booking },
    ...options,
  });

test("Pay sends the next open slot with the displayed terms", async () => {
  const createBooking = jest.fn(() => ({ bookingId: "held" }));
  await renderBooking({ calls: { createBooking } });
  await press("Pay €25.00");
  expect(createBooking.mock.lastCall[0]).toMatchObject({
    slotId: openSlot.id,
    expectedTotalMinor: 2500,
    expectedCurrency: "EUR",
    expectedCancelHours: 24,
  });
});

test("a busy response is retried with the same requestId", async () => {
  const createBooking = jest
    .fn()
    .mockRejectedValueOnce(new Refusal("busy"))
    .mockResolvedValue({ bookingId: "held" });
  const { navigated } = await renderBooking({ calls: { createBooking } });
  await press("Pay €25.00");

  const [[firstRequest], [secondRequest]] = createBooking.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
  expect(navigated).toHaveBeenCalledWith("Ticket", { bookingId: "held", step: "pay" });
});

test("Booking opens with a link's code applied", async () => {
  const validateCoupon = () => ({ terms: aCoupon({ code: "NIGHTOWL" }) });
  await renderBooking({ calls: { validateCoupon }, actions: [offerArrived("night-owl")] });
  expect(await screen.findByText("20% off · you save €5.00")).toBeOnTheScreen();
});

test("Booking needs a connection", async () => {
  await renderBooking({ isOnline: false });
  expect(screen.getByText("Booking needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pay €25.00" })).toBeDisabled();
});

test("Booking says when there are no dates", async () => {
  await renderBooking({}, []);
  expect(screen.getByText("No dates yet")).toBeOnTheScreen();
});

test("a ticket hides Pay between the charge and the payment event", async () => {
  const booking = aBooking({ status: "held" });
  await renderTicket(
    booking,
    { step: "pay" },
    { services: { payments: { pay: async () => "paid" } } },
  );
  expect(await screen.findByText(/Confirming your booking/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();

  await updateLive({ [`bookings/${booking.id}`]: { ...booking, status: "paid" } });
  expect(screen.getByText("You're going!")).toBeOnTheScreen();
});

test("a ticket gives the host's reason for calling off, and the refund", async () => {
  await renderTicket(aBooking({ status: "refunded", paidAt: Date.now(), callOffReason: "Storm" }));
  expect(screen.getByText("The host called this date off: Storm")).toBeOnTheScreen();
  expect(screen.getByText(/€50.00 goes back to your card/)).toBeOnTheScreen();
});

test("My bookings shows a hold past heldUntil as expired before the sweep runs", async () => {
  const expiredHold = aBooking({ status: "held", heldUntil: Date.now() - 1 });
  await renderScreen(BookingsPane, { live: { "bookings/current": [aBooking(), expiredHold] } });
  const labels = screen.getAllByText(/^(Upcoming|Paid|Past and cancelled|Expired|On hold)$/);
  expect(labels.map((text) => text.props.children)).toEqual([
    "Upcoming",
    "Paid",
    "Past and cancelled",
    "Expired",
  ]);
});
