/** What every player on a screen obeys. */
export interface Playback {
  /** The screen is in front, and so is the app. */
  isActive: boolean;
  isOnline: boolean;
  isMuted: boolean;
  setMuted(isMuted: boolean): void;
}

/** A `cued` player is off screen, and holds just its clip's opening. */
export type PlayerMode = "playing" | "paused" | "cued";

export interface PlayerOrders {
  url: string;
  mode: PlayerMode;
  isMuted: boolean;
  /** A browser allows no sound until the page has been touched. */
  onSoundRefused(): void;
}
