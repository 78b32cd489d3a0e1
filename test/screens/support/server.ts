/** As an answer: never arrives. */
export const PENDING = Symbol("pending");

/** What the doubled Firebase answers. `renderScreen` fills it in. */
export const server = { live: {}, calls: {}, listeners: new Set() };

/** A name that ends in * answers every key that starts like it. */
function answerTo(key, otherwise) {
  const covers = (name) => name.endsWith("*") && key.startsWith(name.slice(0, -1));
  const name = key in server.live ? key : Object.keys(server.live).find(covers);
  return name ? server.live[name] : otherwise;
}

function settle(answer) {
  if (answer === PENDING) return new Promise(() => {});
  return answer instanceof Error ? Promise.reject(answer) : Promise.resolve(answer);
}

/** Each read gets a list of its own, since Redux freezes what it stores. */
export async function read(path, otherwise) {
  const answer = await settle(answerTo(path, otherwise));
  return Array.isArray(answer) ? [...answer] : answer;
}

export function listen(key, otherwise, { onData, onError }) {
  function report() {
    const answer = answerTo(key, otherwise);
    if (answer instanceof Error) onError(answer);
    else if (answer !== PENDING) onData(answer);
  }
  report();
  server.listeners.add(report);
  return () => server.listeners.delete(report);
}

export async function answerCall(name, ...args) {
  if (!(name in server.calls)) throw new Error(`Give renderScreen an answer for calls.${name}.`);
  const answer = server.calls[name];
  return settle(typeof answer === "function" ? answer(...args) : answer);
}
