import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TOKENS } from '../../dev/logins';
import { METRO_WORKER_ARGS } from './metro-workers';
import { ROOT, runTool } from './project-copy';

const MAX_BYTES = 7_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(join(tmpdir(), 'pullfinch-bundles-'));
const readOutputFile = (path: string) => readFileSync(join(outputDirectory, path));

beforeAll(() => {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  const outputArgs = ['--source-maps', '--output-dir', outputDirectory];
  return runTool(['expo', 'export', ...platformArgs, ...outputArgs, ...METRO_WORKER_ARGS], ROOT);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode: Buffer;
  let map: { sources: string[]; sourcesContent: string[] };
  beforeAll(() => {
    const { bundle } = JSON.parse(`${readOutputFile('metadata.json')}`).fileMetadata[platform];
    bytecode = readOutputFile(bundle);
    map = JSON.parse(`${readOutputFile(`${bundle}.map`)}`);
  });

  test('is at most 7 MB of Hermes bytecode', () => {
    console.info(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB`);
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bytecode.length).toBeLessThanOrEqual(MAX_BYTES);
  });

  test('holds the compiled styles', () => {
    const styles = map.sources.findIndex((path) => path.endsWith(`css-interop/.cache/${platform}.js`));
    expect(map.sourcesContent[styles]).toMatch(/"bg-canvas".+"backgroundColor"/s);
    expect(bytecode.includes('--canvas')).toBe(true);
  });

  test('holds the real services, and nothing from dev/, test/ or server/', () => {
    expect(map.sources).toContain('/lib/device/keychain.ts');
    expect(map.sources.filter((path) => /^\/(dev|test|server)\//.test(path))).toEqual([]);
    expect(Object.values(TOKENS).filter((token) => bytecode.includes(token))).toEqual([]);
  });
});
