import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { summariseCampaign, usesAmong } from "../../domain/couponConsole/report";
import { Refusal } from "../../domain/refusal";
import { formatDay, shiftDay, wallClock } from "../../domain/time";
import { signedInRoutes } from "../../src/navigation/routes";
import { aBooking, aCoupon, anAccount, anExperience } from "../support/models";
import { press, renderScreen, screen, typeInto, waitFor } from "./support";

const CONSOLE_ROUTES = ["Coupons", "NewCoupon", "Coupon", "EditCoupon", "CouponUses", "BatchCodes"];

const renderRoute = (route, options) =>
  renderScreen(signedInRoutes[route].screen, {
    account: anAccount({ role: "curator" }),
    params: { campaignId: "OWL" },
    ...options,
  });

const buildReport = (campaign = {}, report = {}) => ({
  ...summariseCampaign(aCoupon({ code: "OWL", ...campaign }), Date.now()),
  usesLeft: 100,
  usesStopped: 0,
  totals: {},
  usesByDay: {},
  latestUses: [],
  created: { at: Date.now() },
  ...report,
});

it.each(CONSOLE_ROUTES)("tells a traveller that %s is for curators", async (route) => {
  await renderRoute(route, { account: anAccount() });
  expect(await screen.findAllByText(/curators/i)).not.toEqual([]);
  expect(screen.queryByRole("button")).toBeNull();
});

describe("the list", () => {
  it("retries a failed request", async () => {
    const listCoupons = jest
      .fn(() => ({ items: [buildReport()] }))
      .mockReturnValueOnce(new Refusal("busy"));
    await renderRoute("Coupons", { calls: { listCoupons } });
    await press("Try again");
    expect(await screen.findByText("OWL")).toBeOnTheScreen();
  });

  it("opens a coupon from its second page", async () => {
    const listCoupons = ({ after }) =>
      after ? { items: [buildReport({ code: "LARK" })] } : { items: [buildReport()], next: "OWL" };
    const { navigated } = await renderRoute("Coupons", { calls: { listCoupons } });
    await press("Show more");
    await press(/LARK/);
    expect(navigated).toHaveBeenCalledWith("Coupon", { campaignId: "LARK" });
  });

  it("filters by state", async () => {
    const listCoupons = jest.fn(({ state }) => ({ items: state ? [] : [buildReport()] }));
    await renderRoute("Coupons", { calls: { listCoupons } });
    await press("Used up");
    await screen.findByText("No coupon matches");
    expect(listCoupons).toHaveBeenLastCalledWith({ search: "", state: "usedUp" });
  });
});

describe("the form for a fixed coupon of 12,50 EUR", () => {
  const eurListing = anExperience();
  const jpyListing = anExperience({ title: "Bathhouse", currency: "JPY" });
  const createCoupon = jest.fn(({ code }) => ({ code }));

  beforeEach(async () => {
    await renderRoute("NewCoupon", {
      calls: { createCoupon },
      live: { experiences: [eurListing, jpyListing] },
    });
    await typeInto("Code", "late bite");
    await press("Fixed amount");
    await typeInto("Amount off", "12,50");
    await press(/^Currency/);
    await press(/^EUR/);
  });

  it("shows an example price", () => {
    expect(screen.getByText("A €50 booking costs €37.50")).toBeOnTheScreen();
  });

  it("sends the amount in minor units", async () => {
    await press("Create coupon");
    await waitFor(() => expect(createCoupon).toHaveBeenCalled());
    expect(createCoupon.mock.lastCall[0]).toMatchObject({
      code: "LATEBITE",
      kind: "fixed",
      value: 1250,
      currency: "EUR",
    });
  });

  it("rejects an ambiguous amount", async () => {
    await typeInto("Budget", "1,250");
    await press("Create coupon");
    await screen.findByRole("alert", { name: "Do you mean 1250 or 1.25? Type it that way." });
    expect(createCoupon).not.toHaveBeenCalled();
  });

  it("offers only experiences priced in EUR", async () => {
    await press(/^Particular experiences/);
    await screen.findByRole("switch", { name: eurListing.title });
    expect(screen.queryByText(jpyListing.title)).toBeNull();
  });
});

it("shows a refused edit under its field, and keeps what was typed", async () => {
  const editCoupon = jest.fn(
    () => new Refusal("invalid-input", "Use at least 7.", { field: "maxUses" }),
  );
  await renderRoute("EditCoupon", { calls: { editCoupon, readCouponReport: buildReport() } });
  await typeInto("Total uses", "5");
  await press("Save changes");
  await screen.findByRole("alert", { name: "Use at least 7." });
  expect(screen.getByLabelText("Total uses")).toHaveDisplayValue("5");
  expect(editCoupon).toHaveBeenCalledWith({ code: "OWL", maxUses: 5 });
});

it("charts uses of earlier weeks", async () => {
  const day = shiftDay(wallClock(Date.now(), "Europe/Lisbon").day, -9);
  const latestUses = usesAmong([aBooking({ couponCode: "OWL", campaignId: "OWL" })], Date.now());
  await renderRoute("Coupon", {
    calls: {
      readCouponReport: buildReport({ usedCount: 4 }, { usesByDay: { [day]: 4 }, latestUses }),
    },
  });
  await press("Earlier week");
  expect(screen.getByLabelText(`${formatDay(day)}: 4 uses`)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Earlier week" })).toBeDisabled();
});

it("shares the link through the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderRoute("Coupon", { calls: { readCouponReport: buildReport() } });
  await press("Share link");
  expect(share).toHaveBeenCalledWith({
    message: "20% off on Oddjaunt with OWL. oddjaunt://feed?coupon=OWL",
  });
});

it("resumes an interrupted batch on retry", async () => {
  const batch = { prefix: "RAIL", issued: 0 };
  function issueCodes() {
    batch.issued += 250;
    return { issued: batch.issued, missing: 500 - batch.issued };
  }
  await renderRoute("Coupon", {
    calls: {
      readCouponReport: () => buildReport({ maxUses: 500, batch: { ...batch } }),
      issueBatchCodes: jest
        .fn(issueCodes)
        .mockImplementationOnce(issueCodes)
        .mockReturnValueOnce(new Refusal("busy")),
    },
  });
  await screen.findByText("250 of 500 made");
  expect(screen.getByRole("button", { name: "Export codes" })).toBeDisabled();
  await press("Try again");
  await waitFor(() => expect(screen.queryByText("Making codes")).not.toBeOnTheScreen());
});

it("exports every CSV page into one file for the share sheet", async () => {
  await renderRoute("Coupon", {
    calls: {
      readCouponReport: buildReport({ maxUses: 2, batch: { prefix: "RAIL", issued: 2 } }),
      exportCouponCsv: ({ after }) =>
        after ? { csv: "B\r\n" } : { csv: "Code\r\nA\r\n", next: "A" },
    },
  });
  await press("Export codes");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split("/").at(-1), mimeType]).toEqual(["RAIL-codes.csv", "text/csv"]);
  expect(await new File(uri).text()).toBe("Code\r\nA\r\nB\r\n");
});
