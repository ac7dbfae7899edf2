import { createReadStream } from 'node:fs';
import { opendir, realpath, stat } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { Decompress } from 'fzstd';
import { Refusal } from '../shared/app';

const OBJECT_STORAGE = 'The helper cannot read logs that the git server keeps in object storage (S3, MinIO)';

// Logs can shrink a thousandfold, and all that one read holds is unpacked at once.
const COMPRESSED_READ_BYTES = 4096;

export type LogFolder = Awaited<ReturnType<typeof openLogFolder>>;

export async function openLogFolder(directory: string) {
  try {
    await (await opendir(directory)).close();
  } catch (cause) {
    throw new Error(`LOG_DIRECTORY is not a readable folder. ${OBJECT_STORAGE}`, { cause });
  }
  const root = join(await realpath(directory), sep);

  function confine(path: string) {
    if (!path.startsWith(root)) throw unsafePath();
    return path;
  }

  return {
    /** The text of a finished job's log. Nothing is read until it is iterated. */
    async open(filename: string): Promise<AsyncGenerator<Uint8Array>> {
      // Checked as written, so that nothing outside is even looked at, and again with links followed.
      const path = confine(await realpath(confine(resolve(root, filename))).catch(explainMissing));
      if (!(await stat(path)).isFile()) throw unsafePath();
      return filename.endsWith('.zst') ? readCompressed(path) : readPlain(path);
    },
  };
}

async function* readPlain(path: string) {
  yield* createReadStream(path);
}

async function* readCompressed(path: string) {
  const unpacked: Uint8Array[] = [];
  const decoder = new Decompress((bytes) => unpacked.push(bytes));
  for await (const chunk of createReadStream(path, { highWaterMark: COMPRESSED_READ_BYTES })) {
    decoder.push(chunk);
    yield* unpacked.splice(0);
  }
  decoder.push(new Uint8Array(), true);
  yield* unpacked;
}

function unsafePath() {
  return new Refusal(422, 'unsafe_path', 'The stored name of this log is not a file inside the log folder.');
}

/** The database says that a log is stored but not where, so a missing file is the only sign of object storage. */
function explainMissing(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOENT') throw error;
  throw new Refusal(501, 'object_storage', `This log is not in LOG_DIRECTORY. ${OBJECT_STORAGE}.`);
}
