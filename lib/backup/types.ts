import type { Logbook } from '@/lib/db/logbook';
import type * as mediaStore from '@/lib/device/mediaStore';
import type { Progress } from './progress';

/** A file that is read a piece at a time, because a backup can be larger than a phone's memory. */
export interface SourceFile {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read: (start: number, length: number) => Promise<Uint8Array>;
}

/** The places that a backup is made from and restored to. */
export interface BackupStores {
  logbook: Logbook;
  media: Pick<typeof mediaStore, 'hasMedia' | 'mediaSize' | 'readMedia' | 'writeMedia' | 'removeMedia'>;
}

export interface BackupJob extends BackupStores {
  schemaVersion: number;
  onProgress: (progress: Progress) => void;
}
