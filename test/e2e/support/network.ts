import { urlOf } from "../../support/stack";

const isBackendUrl = (url) => url.origin !== urlOf("app");

/** Aborts every back-end request. Unlike `setOffline`, it leaves `navigator.onLine` true and allows reloads. */
export function blockBackend(page) {
  return page.route(isBackendUrl, (route) => route.abort("internetdisconnected"));
}

export function unblockBackend(page) {
  return page.unroute(isBackendUrl);
}
