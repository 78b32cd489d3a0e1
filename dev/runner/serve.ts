import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

/** Serves until this process exits. */
export async function serve(listener: RequestListener, port: number, host: string): Promise<void> {
  await once(createServer(listener).listen(port, host), "listening");
}
