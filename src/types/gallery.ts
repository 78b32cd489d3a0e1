export interface Gallery {
  open(): void;
  isBusy: boolean;
  isDenied: boolean;
  /** Why the last file picked can't be used. */
  problem?: string;
}
