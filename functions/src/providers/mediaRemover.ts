/** The server's side of the media store. */
export interface MediaRemover {
  /** Removes every file whose key starts with `${ownerId}/`. Succeeds when there is none. */
  removeAllOf(ownerId: string): Promise<void>;
}
