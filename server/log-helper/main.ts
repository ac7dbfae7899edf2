import { log, reasonOf } from '../shared/log';
import { runService } from '../shared/service';
import { createHelperApp } from './app';
import { openForgeDatabase } from './database';
import { openLogFolder } from './log-folder';
import { checkColumns } from './schema';
import { helperSettings } from './settings';
import { newestStoredLog } from './tasks';

await runService('log helper', helperSettings, async (config) => {
  const folder = await openLogFolder(config.LOG_DIRECTORY);
  const db = await openForgeDatabase(config.DATABASE_URL);
  await checkColumns(db);

  const newest = await newestStoredLog(db);
  if (newest) {
    await folder.open(newest).catch((error: unknown) => {
      log.warn('The newest stored log cannot be read', { reason: reasonOf(error) });
    });
  }

  return { app: createHelperApp(db, folder, config.LOG_HELPER_SECRET), stop: () => db.destroy() };
});
