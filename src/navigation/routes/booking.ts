import { BookingScreen } from "../../screens/booking/BookingScreen";
import { TicketScreen } from "../../screens/booking/TicketScreen";
import type { RouteTable } from "../../types/navigation";

export const bookingRoutes: RouteTable = {
  Booking: { screen: BookingScreen, path: "experience/:experienceId/book" },
  Ticket: { screen: TicketScreen, path: "ticket/:bookingId" },
};
