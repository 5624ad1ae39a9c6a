export type Stage = 'collecting' | 'packing' | 'reading' | 'checking' | 'unpacking' | 'saving' | 'finishing';

export interface Progress {
  stage: Stage;
  /** How much of the stage is done, from 0 to 1. */
  share: number;
}

/** Returns a promise when the screen is due a turn. Wait for it. */
export type Advance = (share: number) => Promise<void> | undefined;

const REPORT_EVERY_MS = 100;

/** A timer, because on phones `setImmediate` and promises let nothing be drawn. */
const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Announces a stage, and returns the way to report on it. */
export function beginStage(stage: Stage, onProgress: (progress: Progress) => void): Advance {
  let reportedAt = 0;
  onProgress({ stage, share: 0 });
  return (share) => {
    if (Math.abs(Date.now() - reportedAt) < REPORT_EVERY_MS) return undefined;
    reportedAt = Date.now();
    onProgress({ stage, share });
    return letScreenDraw();
  };
}
