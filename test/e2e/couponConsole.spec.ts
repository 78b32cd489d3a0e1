import { readFile } from "node:fs/promises";
import { randomCode } from "../../functions/src/platform/randomCode";
import { parseCsv } from "../support/csv";
import { addSlot } from "../support/records";
import {
  expect,
  expectAccessible,
  getButton,
  getField,
  getText,
  REFUSALS,
  signIn,
  test,
} from "./support";
import { payWithTestCard } from "./support/checkout";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });
test.beforeEach(({ allowErrors }) => allowErrors(REFUSALS));

const expectText = (page, text) => expect(getText(page, text).first()).toBeVisible();

async function downloadCsv(page, buttonName) {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return parseCsv(await readFile(await (await download).path(), "utf8"));
}

async function clickAndConfirm(page, buttonName) {
  await getButton(page, buttonName).click();
  await getButton(page.getByRole("dialog"), buttonName).click();
}

async function copyShareLink(page, expectedSuffix) {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await getButton(page, "Share link").click();
  await expect.poll(readClipboard).toContain(expectedSuffix);
  return readClipboard();
}

async function openCampaign(page, codeOrPrefix) {
  await getField(page, "Search coupons").fill(codeOrPrefix);
  await getButton(page, new RegExp(`^${codeOrPrefix}`)).click();
}

async function bookFromLink(page, link, formattedTotal) {
  await page.goto(link);
  await getButton(page, "Book").click();
  await payWithTestCard(page, formattedTotal);
}

test("creating an existing code shows a field error", async ({ page, createUser }) => {
  await signIn(page, await createUser({ role: "curator" }), "/curator/new-coupon");
  await getField(page, "Code").fill("night owl");
  await getField(page, "Percent off").fill("20");
  await getButton(page, "Create coupon").click();
  await expectText(page, "NIGHTOWL already exists.");
  await expectAccessible(page);
});

test("a curator launches a public code and a batch, stops a leaked code and reports the cost", async ({
  page,
  secondPage: travellerPage,
  backend,
  createUser,
  publishExperience,
}) => {
  const publicCode = `MIA${randomCode(5)}`;
  const batchPrefix = `RAIL${randomCode(5)}`;
  // The EUR listing is in Lisbon, so the traveller's feed contains only the JPY listing.
  const eurListing = await publishExperience({
    title: `Kayak with ${publicCode}`,
    lat: 38.9,
    lon: -9.18,
  });
  const jpyListing = await publishExperience({
    title: "深夜の銭湯",
    priceMinor: 10_000,
    currency: "JPY",
  });
  for (const { id } of [eurListing, jpyListing]) await addSlot(backend, { experienceId: id });
  await signIn(page, await createUser({ role: "curator", displayName: "Noor" }), "/profile");
  await getButton(page, /^Coupons/).click();

  const feedLink = await test.step("create the public code", async () => {
    await getButton(page, "New coupon").click();
    await getField(page, "Code").fill(publicCode.toLowerCase());
    await getField(page, "Percent off").fill("20");
    await expectText(page, "A €50 booking costs €40");
    await getButton(page, "Create coupon").click();
    await expectText(page, "0 used · 0 on hold · 100 left");
    return copyShareLink(page, `/feed?coupon=${publicCode}`);
  });

  const eurListingLink = await test.step("point its link at one experience", async () => {
    await getButton(page, "Opens on, The feed").click();
    await getField(page, "Search experiences").fill(publicCode);
    await page.getByRole("switch", { name: eurListing.title }).click();
    return copyShareLink(page, `${eurListing.id}?coupon=${publicCode}`);
  });

  const [leakedRow, validRow] =
    await test.step("create and export 500 single-use codes", async () => {
      await getButton(page, "Back").click();
      await getButton(page, "New coupon").click();
      await getButton(page, "Batch of codes").click();
      await getField(page, "Prefix").fill(batchPrefix);
      await getField(page, "Number of codes").fill("500");
      await getField(page, "Percent off").fill("15");
      await getButton(page, "Create batch").click();
      await expectText(page, "0 used · 0 on hold · 500 left");
      const rows = await downloadCsv(page, "Export codes");
      expect(new Set(rows.map((row) => row.Code)).size).toBe(500);
      return rows;
    });

  await test.step("stop the leaked code", async () => {
    await getButton(page, "Back").click();
    await getField(page, "Search coupons").fill(leakedRow.Code.toLowerCase().replaceAll("-", " "));
    await clickAndConfirm(page, "Stop code");
    await expectText(page, "Restart code");
  });

  await test.step("book through the links as a traveller", async () => {
    await signIn(travellerPage, await createUser());
    await bookFromLink(travellerPage, eurListingLink, "€20.00");
    await travellerPage.goto(feedLink);
    await expectText(travellerPage, "Coupon already used");
    await travellerPage.goto(leakedRow.Link);
    await expectText(travellerPage, "Coupon no longer active");
    await bookFromLink(travellerPage, validRow.Link, "¥8,500");
  });

  await test.step("raise the per-user limit and redeem the public code in JPY", async () => {
    await openCampaign(page, publicCode);
    await getButton(page, "Edit").click();
    await getField(page, "Uses per person").fill("2");
    await getButton(page, "Save changes").click();
    await expectText(page, "Up to 2 times per person.");
    await bookFromLink(travellerPage, feedLink, "¥8,000");
  });

  const getTotals = (currency) => page.getByRole("group", { name: currency });

  await test.step("deactivate the public code and read its report", async () => {
    await clickAndConfirm(page, "Deactivate");
    await expectText(page, "2 used · 0 on hold · 98 left");
    await expect(getTotals("EUR")).toContainText("Sales€20Discounts€5Refunded€0");
    await expect(getTotals("JPY")).toContainText("Sales¥8,000Discounts¥2,000Refunded¥0");
    await expectText(page, "Last changed by Noor");
    await expectAccessible(page);
    await getButton(page, "See all uses").click();
    expect(await downloadCsv(page, "Export uses")).toMatchObject([
      { Experience: jpyListing.title, Currency: "JPY", Sales: "8000", Discounts: "2000" },
      { Experience: eurListing.title, Currency: "EUR", Sales: "20.00", Discounts: "5.00" },
    ]);
  });

  await test.step("read the batch's report", async () => {
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
    await openCampaign(page, batchPrefix);
    await expectText(page, "1 used · 0 on hold · 1 stopped · 498 left");
    await expect(getTotals("JPY")).toContainText("Sales¥8,500Discounts¥1,500");
    await expectText(page, validRow.Code);
  });
});
