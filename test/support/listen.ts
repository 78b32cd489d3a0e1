import { once } from "node:events";

/** Serves an Express app on a free loopback port for the tests of one file. Read `url` in a test. */
export function listenDuringTests(app) {
  const address = { url: "" };
  let server;
  beforeAll(async () => {
    server = app.listen(0, "127.0.0.1");
    await once(server, "listening");
    address.url = `http://127.0.0.1:${server.address().port}`;
  });
  afterAll(() => server.close().closeAllConnections());
  return address;
}
