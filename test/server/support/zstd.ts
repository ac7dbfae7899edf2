import { execFileSync } from 'node:child_process';

const FRAME_TEXT_BYTES = 128 * 1024;
const SKIPPABLE_FRAME = 0x184d2a5e;
const SEEK_TABLE_END = 0x8f92eab1;

const uint32s = (...values: number[]) => Buffer.from(new Uint32Array(values).buffer);

/** Compresses as Forgejo does: a frame for each 128 KiB, then a seek table. Needs `zstd` on PATH. */
export function seekableZstd(text: Buffer) {
  const frames: Buffer[] = [];
  const sizes: number[] = [];
  for (let at = 0; at < text.length; at += FRAME_TEXT_BYTES) {
    const input = text.subarray(at, at + FRAME_TEXT_BYTES);
    const frame = execFileSync('zstd', ['--stdout', `--stream-size=${input.length}`], { input });
    frames.push(frame);
    sizes.push(frame.length, input.length);
  }
  const table = Buffer.concat([uint32s(...sizes, frames.length), Buffer.of(0), uint32s(SEEK_TABLE_END)]);
  return Buffer.concat([...frames, uint32s(SKIPPABLE_FRAME, table.length), table]);
}
