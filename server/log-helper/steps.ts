import type { ForgeDatabase } from './schema';

const STATUSES: Record<number, string> = { 1: 'success', 2: 'failure', 3: 'cancelled', 4: 'skipped' };

// By default nginx refuses an answer whose headers pass 4 KB.
const HEADER_LIMIT = 3000;

/** A task's step ranges as a header value. Of a list too long for that, the first failed step is kept. */
export async function readEncodedSteps(db: ForgeDatabase, taskId: number) {
  const rows = await db
    .selectFrom('action_task_step')
    .select(['name', 'status', 'log_index as firstLine', 'log_length as lineCount'])
    .where('task_id', '=', taskId)
    .orderBy('index')
    .execute();
  const steps = rows.map((row) => ({ ...row, status: STATUSES[row.status] ?? 'other' }));
  const whole = encode(steps);
  if (whole.length <= HEADER_LIMIT) return whole;
  return encode(steps.filter((step) => step.status === 'failure').slice(0, 1));
}

const encode = (steps: object[]) => encodeURIComponent(JSON.stringify(steps));
