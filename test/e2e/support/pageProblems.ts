const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"];

/** Collects what no page should do: log an error, throw, or reach beyond this machine. */
export function watchForProblems() {
  const errors = [];
  const allowed = [];

  return {
    watch(context) {
      context.on("weberror", (event) => errors.push(`Uncaught ${event.error().stack}`));
      context.on("console", (message) => {
        if (message.type() === "error") errors.push(`${message.text()} ${message.location().url}`);
      });
      context.on("request", (request) => {
        const { protocol, hostname, href } = new URL(request.url());
        if (protocol.startsWith("http") && !LOOPBACK_HOSTS.includes(hostname)) {
          errors.push(`Request to ${href}`);
        }
      });
    },
    allow: (...patterns) => void allowed.push(...patterns),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}

/** Chromium logs every HTTP 4xx as an error, and a refusal is one. */
export const REFUSALS = /Failed to load resource: the server responded with a status of 4\d\d/;

/** What going offline causes, with the image that Firestore asks for to see if the network is back. */
export const OFFLINE_ERRORS =
  /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend|\/images\/cleardot\.gif/;
