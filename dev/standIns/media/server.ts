import { type RequestParamHandler, Router, static as serveFiles } from "express";
import { randomUUID } from "node:crypto";
import { link, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

const SAMPLES_DIR = path.resolve(__dirname, "../../media/samples");
const MAX_UPLOAD_BYTES = 200 * 1024 * 1024;

/** One file name: no slash and no leading dot, so a key can't leave the uploads folder. */
const KEY_PART = /^[\w-][\w.-]{0,199}$/;

const checkKeyPart: RequestParamHandler = (_request, response, next, part: string) => {
  if (KEY_PART.test(part) && part !== "samples") next();
  else response.status(400).send("That key can't be written.");
};

/** A file store whose keys are `<ownerId>/<name>`. `samples/` holds the committed clips. */
export function mediaRouter(uploadsDir: string): Router {
  const router = Router();
  router.use("/samples", serveFiles(SAMPLES_DIR, { maxAge: "1h", redirect: false }));
  router.use(serveFiles(uploadsDir, { redirect: false }));
  router.get("/*key", (_request, response) => response.sendStatus(404));

  router.param("ownerId", checkKeyPart).param("name", checkKeyPart);

  router.put("/:ownerId/:name", async (request, response) => {
    const bytes = request.get("Content-Length");
    if (bytes === undefined) return response.status(411).send("Say how long the file is.");
    if (Number(bytes) > MAX_UPLOAD_BYTES) return response.status(413).send("The limit is 200 MB.");

    const { ownerId, name } = request.params;
    const stored = await storeOnce(path.join(uploadsDir, ownerId), name, request);
    return stored ? response.sendStatus(201) : response.status(409).send("That key is taken.");
  });

  router.delete("/:ownerId{/:name}", async (request, response) => {
    const { ownerId, name = "" } = request.params;
    await rm(path.join(uploadsDir, ownerId, name), { recursive: true, force: true });
    response.sendStatus(204);
  });

  return router;
}

/** The file gets its name only when whole, and by a link, which fails if the name is taken. */
async function storeOnce(folder: string, name: string, content: AsyncIterable<Buffer>) {
  const partial = path.join(folder, `.${randomUUID()}`);
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(partial, content);
    await link(partial, path.join(folder, name));
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EEXIST") return false;
    throw error;
  } finally {
    await rm(partial, { force: true });
  }
}
