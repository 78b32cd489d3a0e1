import type { ReactNode } from "react";

/** A `peeking` page is one that a drag has brought partly on screen. */
export type Presence = "current" | "peeking" | "hidden";

export interface PagerProps {
  label: string;
  count: number;
  index: number;
  /** False while something else, such as a sheet or another screen, should get the keys. */
  takesKeys: boolean;
  onMove(index: number): void;
  /** Called by pulling the first page down. */
  onRefresh(): Promise<void>;
  renderPage(page: number, presence: Presence): ReactNode;
}
