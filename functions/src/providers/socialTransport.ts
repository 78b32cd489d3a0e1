/** Makes one request to a social site. */
export type SocialTransport = (url: string, options: RequestInit) => Promise<Response>;
