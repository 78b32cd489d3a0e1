import { Refusal } from "../../domain/refusal";
import { signedInRoutes } from "../../src/navigation/routes";
import { anAccount } from "../support/models";
import { VALID_CALLS } from "../support/validCalls";
import { PENDING, renderScreen, screen } from "./support";

const ROUTES_WITHOUT_INITIAL_REQUEST = ["Tabs", "PlanTrip", "Import", "DeleteAccount", "NewCoupon"];
const routeNames = Object.keys(signedInRoutes).filter(
  (name) => !ROUTES_WITHOUT_INITIAL_REQUEST.includes(name),
);

/** Renders a route with `response` as the result of every query and callable. */
function renderRoute(routeName, response) {
  const { screen: Screen, path } = signedInRoutes[routeName];
  return renderScreen(Screen, {
    account: anAccount({ role: /^(review|curator)/.test(path) ? "curator" : "host" }),
    params: {
      experienceId: "a",
      bookingId: "a",
      itineraryId: "a",
      hostId: "a",
      slotId: "a",
      campaignId: "A",
    },
    live: { "*": response },
    calls: Object.fromEntries(Object.keys(VALID_CALLS).map((name) => [name, response])),
  });
}

describe.each(routeNames)("%s", (routeName) => {
  test("shows a loading indicator while its request is pending", async () => {
    await renderRoute(routeName, PENDING);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("offers a retry when its request fails", async () => {
    await renderRoute(routeName, new Refusal("busy"));
    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
