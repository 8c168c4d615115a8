import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** One screen of the sample academy. The phone presets mount it, and the browser checks and photographs it. */
export interface Stop {
  /** Names its screenshots. */
  name: string;
  /** A sample username, or null for signed out. */
  as: string | null;
  path: string;
  /** English text that shows once it has loaded. */
  shows: string;
}

const folder = join(__dirname, '../screens');

/** The stops of each file in `test/screens`. */
export const tours: [string, Stop[]][] = readdirSync(folder).map((file) => [
  file.replace('.ts', ''),
  createRequire(__filename)(join(folder, file)).stops,
]);
