import type JSZip from 'jszip';
import type { Advance } from './progress';

/*
 * jszip holds a whole archive in memory. So it is given one file at a time, as a zip of its own,
 * and only the archive's directory is handled here. Offsets are those of PKWARE's APPNOTE, section 4.3.
 */

export const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 } as const;

export const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  checksum: 16,
  packedBytes: 20,
  unpackedBytes: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  start: 42,
} as const;

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  filesOnDisk: 8,
  files: 10,
  directoryBytes: 12,
  directoryStart: 16,
} as const;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const uint16 = (bytes: Uint8Array, at: number): number => viewOf(bytes).getUint16(at, true);
export const uint32 = (bytes: Uint8Array, at: number): number => viewOf(bytes).getUint32(at, true);

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

/** A copy of a file's directory record, for an archive in which the file begins at `start`. */
export function movedTo(record: Uint8Array, start: number): Uint8Array {
  const copy = new Uint8Array(record);
  viewOf(copy).setUint32(DIRECTORY_RECORD.start, start, true);
  return copy;
}

/** All that follows an archive's files, which end at `start`. */
export function directoryOf(records: readonly Uint8Array[], start: number): Uint8Array {
  const directory = joinBytes([...records, new Uint8Array(END_RECORD.size)]);
  const end = viewOf(directory.subarray(-END_RECORD.size));
  end.setUint32(0, END_RECORD.signature, true);
  end.setUint16(END_RECORD.filesOnDisk, records.length, true);
  end.setUint16(END_RECORD.files, records.length, true);
  end.setUint32(END_RECORD.directoryBytes, directory.length - END_RECORD.size, true);
  end.setUint32(END_RECORD.directoryStart, start, true);
  return directory;
}

/** Runs one of jszip's streams to its end, or until `take` throws. */
export function drain(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  take: (chunk: Uint8Array) => void,
  advance?: Advance,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let failed = false;
    const onData = (chunk: Uint8Array, { percent }: JSZip.JSZipMetadata): void => {
      if (failed) return;
      try {
        take(chunk);
      } catch (error) {
        failed = true;
        stream.pause();
        return reject(error);
      }
      const turn = advance?.(percent / 100);
      if (!turn) return;
      stream.pause();
      void turn.then(() => failed || stream.resume());
    };
    stream.on('data', onData).on('error', reject).on('end', resolve).resume();
  });
}
