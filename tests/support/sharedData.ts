import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

/** A folder of real records that is not part of the project. Checks that need it are skipped without it. */
export const dataFolder = process.env.LOGBOOK_DATA;

export const readDataFile = (name) =>
  parse(readFileSync(path.join(dataFolder, name)), { columns: true, bom: true });
