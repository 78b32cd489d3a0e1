export const MEGABYTE = 1024 * 1024;

/** The lengths are repeated in firestore.rules; a rules test keeps them equal. */
export const CLIP_LIMITS = { shortestSec: 5, longestSec: 90, megabytes: 200 } as const;

/** What the picker reports of a file, with its rotation applied. A corrupt one has zeros. */
export interface ClipFacts {
  width: number;
  height: number;
  /** Rounded, as a gallery shows it: a 90 s recording runs a few frames over. */
  durationSec: number;
  bytes: number;
}

export type ClipProblem = "unreadable" | "notVertical" | "tooShort" | "tooLong" | "tooLarge";

/** Every cause at once, so that a host doesn't trim a clip only to learn that it is landscape. */
export function clipProblems({ width, height, durationSec, bytes }: ClipFacts): ClipProblem[] {
  const isReadable = width > 0 && height > 0 && Number.isFinite(durationSec);
  const checks: [ClipProblem, boolean][] = [
    ["unreadable", !isReadable],
    ["notVertical", isReadable && height <= width],
    ["tooShort", isReadable && durationSec < CLIP_LIMITS.shortestSec],
    ["tooLong", isReadable && durationSec > CLIP_LIMITS.longestSec],
    ["tooLarge", bytes > CLIP_LIMITS.megabytes * MEGABYTE],
  ];
  return checks.flatMap(([problem, applies]) => (applies ? problem : []));
}
