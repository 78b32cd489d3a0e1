import { randomBytes, randomUUID } from "node:crypto";

/** What follows the owner's id in a key that firestore.rules accepts. */
const FILE_NAME = /^[A-Za-z0-9][A-Za-z0-9._-]{0,170}$/;

/**
 * What uploads, playback and account deletion rely on from a media store. `sandbox()` gives:
 * - `storeFor(ownerId)`: the app's `MediaStore`, signed in as that user
 * - `remover`: the server's `MediaRemover` for the same bucket
 */
export function describeMediaStore(name, sandbox) {
  const newOwner = () => randomUUID().replaceAll("-", "");

  async function upload({ ownerId = newOwner(), mimeType = "video/mp4", bytes = 2000 } = {}) {
    const store = await sandbox().storeFor(ownerId);
    const content = randomBytes(bytes);
    const file = {
      uri: URL.createObjectURL(new Blob([content], { type: mimeType })),
      mimeType,
      ownerId,
    };
    const progress = [];
    const key = await store.upload(file, (fraction) => progress.push(fraction));
    return { store, file, key, content, progress, url: store.urlFor(key) };
  }
  const bodyOf = async (response) => Buffer.from(await response.arrayBuffer());
  const areServed = (...uploads) =>
    Promise.all(uploads.map(async ({ url }) => (await fetch(url, { method: "HEAD" })).ok));

  describe(`${name} as a media store`, () => {
    test.each(["video/mp4", "video/quicktime", "image/jpeg"])(
      "serves %s as it was sent, with its type and length",
      async (mimeType) => {
        const { url, content } = await upload({ mimeType });
        const response = await fetch(url);
        expect(response.headers.get("Content-Type")).toBe(mimeType);
        expect(response.headers.get("Content-Length")).toBe(String(content.length));
        expect(await bodyOf(response)).toEqual(content);
      },
    );

    test("gives a key under its owner, with one lasting address", async () => {
      const { file, key, url } = await upload();
      expect(key.split("/")).toEqual([file.ownerId, expect.stringMatching(FILE_NAME)]);
      expect((await sandbox().storeFor(newOwner())).urlFor(key)).toBe(url);
    });

    test("never reuses a key, even for the same file", async () => {
      const { store, file, key } = await upload();
      const again = await Promise.all([1, 2].map(() => store.upload(file, () => {})));
      expect(new Set([key, ...again]).size).toBe(3);
    });

    test("reports progress that rises to 1", async () => {
      const { progress } = await upload({ bytes: 4_000_000 });
      expect(progress).toEqual([...progress].sort((a, b) => a - b));
      expect(progress[0]).toBeGreaterThanOrEqual(0);
      expect(progress.at(-1)).toBe(1);
    });

    test("serves a byte range, which players need", async () => {
      const { url, content } = await upload();
      const response = await fetch(url, { headers: { Range: "bytes=100-199" } });
      expect(response.status).toBe(206);
      expect(await bodyOf(response)).toEqual(content.subarray(100, 200));
    });

    test("removes one file, and can remove it again", async () => {
      const gone = await upload();
      const kept = await upload(gone.file);
      await gone.store.remove(gone.key);
      await gone.store.remove(gone.key);
      expect(await areServed(gone, kept)).toEqual([false, true]);
    });

    test("removes all of one owner's files, twice, and spares an id that starts the same", async () => {
      const ownerId = newOwner();
      const uploads = await Promise.all(
        [ownerId, ownerId, `${ownerId}x`].map((id) => upload({ ownerId: id })),
      );
      await sandbox().remover.removeAllOf(ownerId);
      await sandbox().remover.removeAllOf(ownerId);
      expect(await areServed(...uploads)).toEqual([false, false, true]);
    });
  });
}
