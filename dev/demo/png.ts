import { crc32, deflateSync } from 'node:zlib';

export type Rgb = [number, number, number];

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/** A square picture. `paint` gets coordinates from 0 to 1. */
export function drawPng(size: number, paint: (x: number, y: number) => Rgb): Uint8Array {
  const steps = Array.from({ length: size }, (_, index) => index / size);
  const rows = steps.flatMap((y) => [0, ...steps.flatMap((x) => paint(x, y))]);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(size), uint32(size), EIGHT_BIT_RGB),
    chunk('IDAT', deflateSync(Buffer.from(rows))),
    chunk('IEND'),
  ]);
}
