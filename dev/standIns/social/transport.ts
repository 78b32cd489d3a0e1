import type { SocialTransport } from "../../../functions/src/providers/socialTransport";

/** Sends every request to the stand-in at `url`, whatever host it names. */
export function standInSocialTransport(url: string): SocialTransport {
  return (address, options) => {
    const { host, pathname, search } = new URL(address);
    return fetch(`${url}/${host}${pathname}${search}`, { ...options, redirect: "manual" });
  };
}
