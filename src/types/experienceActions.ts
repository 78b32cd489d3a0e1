/** What the feed and Detail let someone do with an experience. */
export interface ExperienceActions {
  /** A host can neither book nor message their own listing. */
  isOwn: boolean;
  saved: { isSaved: boolean; toggle(): void };
  open(): void;
  book(slotId?: string): void;
  openHost(): void;
  messageHost(): void;
  share(): void;
}
