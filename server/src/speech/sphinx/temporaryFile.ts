import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Calls `run` with the path of a file that holds `content`, since the library reads only from files. */
export function runWithTemporaryFile<Result>(content: string, run: (path: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), 'snapdue-'));
  try {
    const path = join(directory, 'input');
    writeFileSync(path, content);
    return run(path);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
