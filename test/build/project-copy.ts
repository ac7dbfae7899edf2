import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');

/** Runs one of the project's tools with these build settings, and none from the shell or from .env. */
export function runTool([tool, ...args]: string[], cwd: string, settings: Record<string, string> = {}) {
  const system = { PATH: process.env.PATH, HOME: process.env.HOME, TMPDIR: process.env.TMPDIR };
  const expo = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const env = { ...system, ...expo, ...settings };
  return promisify(execFile)(join(ROOT, 'node_modules/.bin', tool), args, { cwd, env });
}

/** A throwaway folder with copies of these parts of the project. */
export function copyProject(parts: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'pullfinch-build-'));
  for (const part of parts) cpSync(join(ROOT, part), join(folder, part), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  return {
    folder,
    read: (path: string) => readFileSync(join(folder, path), 'utf8'),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
