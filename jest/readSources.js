import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the joined text of the files under `directory` whose relative path passes `isIncluded`. */
export function readSources(directory, isIncluded) {
  const absoluteDirectory = path.join(__dirname, '..', directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter(isIncluded)
    .map(file => readFileSync(path.join(absoluteDirectory, file), 'utf8'))
    .join('\n');
}
