import { Refusal } from '../shared/app';
import type { JobRef } from '../shared/log-route';
import { openDatabaseLog } from './database-log';
import type { LogFolder } from './log-folder';
import type { ForgeDatabase } from './schema';
import { findTask, logExpired } from './tasks';

/** A job's log, from wherever the git server has it now. */
export async function openJobLog(db: ForgeDatabase, folder: LogFolder, job: JobRef) {
  let task = await findTask(db, job);
  if (!task.log_in_storage) {
    const chunks = await openDatabaseLog(db, task.log_filename);
    if (chunks) return { taskId: task.id, chunks };
    // The job may have ended, and its log moved to the folder, since the task was read.
    task = await findTask(db, job);
  }
  if (task.log_in_storage) return { taskId: task.id, chunks: await folder.open(task.log_filename) };
  throw task.log_length ? logExpired() : new Refusal(409, 'not_started', 'This job has no output yet.');
}
