import { truncate } from "node:fs/promises";
import { MEGABYTE } from "../../domain/catalogue/clip";
import {
  test as base,
  expect,
  findDocuments,
  getButton,
  getExactText,
  getField,
  signIn,
} from "./support";
import { createRotatedVideoFile, createVideoFile } from "./support/gallery";
import { fillListingForm, LISTING_TITLE, pickVideo } from "./support/listingForm";

const test = base.extend({
  host: async ({ createUser }, provide) => provide(await createUser({ role: "host" })),
});

test.beforeEach(({ page, host }) => signIn(page, host, "/studio/edit"));

const createInvalidFile = (name, mimeType) => ({
  name,
  mimeType,
  buffer: Buffer.alloc(4096, name),
});

async function createOversizedVideoFile() {
  const filePath = await createVideoFile({ seconds: 7 });
  await truncate(filePath, 201 * MEGABYTE);
  return filePath;
}

const INVALID_FILES = [
  ["a text file", () => createInvalidFile("notes.txt", "text/plain"), "can't be played"],
  ["a corrupt video", () => createInvalidFile("corrupt.mp4", "video/mp4"), "can't be played"],
  ["a landscape video", () => createVideoFile({ seconds: 8, size: "640x360" }), "isn't vertical"],
  [
    "a 4 s video",
    () => createVideoFile({ seconds: 4 }),
    "is 4 s long, and needs to be at least 5 s",
  ],
  ["a 91 s video", () => createVideoFile({ seconds: 91, size: "90x160" }), "Trim it to 90 s"],
  ["a 201 MB video", createOversizedVideoFile, "is 201 MB, and the limit is 200 MB"],
];

for (const [description, createFile, expectedMessage] of INVALID_FILES) {
  test(`${description} is rejected with its cause`, async ({ page }) => {
    await pickVideo(page, await createFile());
    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  });
}

test("a video that is vertical after rotation is accepted", async ({ page }) => {
  await pickVideo(page, await createRotatedVideoFile());
  await expect(getExactText(page, "6 s · uploads when you save")).toBeVisible();
});

test("a failed upload keeps the form and succeeds on retry", async ({
  page,
  backend,
  town,
  host,
  allowErrors,
}) => {
  allowErrors(/ERR_CONNECTION_RESET/);
  const findHostDocuments = (collection) => findDocuments(backend, collection, "hostId", host.id);
  await pickVideo(page, await createVideoFile({ seconds: 6 }));
  await fillListingForm(page, town);

  const uploadRoute = new Promise((resolve) =>
    page.route("**/media/**/*.mp4", resolve, { times: 1 }),
  );
  await getButton(page, "Save draft").click();
  await expect(page.getByRole("progressbar", { name: "Uploading video" })).toBeVisible();
  await (await uploadRoute).abort("connectionreset");
  await expect(page.getByRole("alert")).toContainText("The video didn't upload");
  await expect(getField(page, "Title")).toHaveValue(LISTING_TITLE);
  expect(await findHostDocuments("videos")).toMatchObject([{ status: "failed" }]);

  await getButton(page, "Try again").click();
  await expect(getExactText(page, "Draft")).toBeVisible();
  expect(await findHostDocuments("videos")).toMatchObject([{ status: "ready" }]);
  expect(await findHostDocuments("experiences")).toHaveLength(1);
});
