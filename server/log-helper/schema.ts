import { type Kysely, sql } from 'kysely';

/** SQLite and MySQL give 0 or 1. */
type Flag = boolean | number | null;

/** The part of the git server's database that the helper reads. */
export interface ForgeTables {
  repository: { id: number; owner_name: string; lower_name: string };
  action_run: {
    id: number;
    repo_id: number;
    index: number;
    commit_sha: string;
    event_payload: string | null;
  };
  action_run_job: { id: number; run_id: number; task_id: number };
  action_task: {
    id: number;
    log_filename: string;
    log_in_storage: Flag;
    log_expired: Flag;
    log_length: number;
  };
  action_task_step: {
    task_id: number;
    index: number;
    name: string;
    status: number;
    log_index: number;
    log_length: number;
  };
  dbfs_meta: { id: number; full_path: string; file_size: number };
  dbfs_data: { meta_id: number; blob_offset: number; blob_data: Uint8Array | ArrayBuffer };
}

export type ForgeDatabase = Kysely<ForgeTables>;

const COLUMNS: { [Table in keyof ForgeTables]: (keyof ForgeTables[Table])[] } = {
  repository: ['id', 'owner_name', 'lower_name'],
  action_run: ['id', 'repo_id', 'index', 'commit_sha', 'event_payload'],
  action_run_job: ['id', 'run_id', 'task_id'],
  action_task: ['id', 'log_filename', 'log_in_storage', 'log_expired', 'log_length'],
  action_task_step: ['task_id', 'index', 'name', 'status', 'log_index', 'log_length'],
  dbfs_meta: ['id', 'full_path', 'file_size'],
  dbfs_data: ['meta_id', 'blob_offset', 'blob_data'],
};

export const checkConnection = (db: ForgeDatabase) => sql`select 1`.execute(db);

/** These tables are no public interface, so an upgrade may change them. Selecting also proves the grants. */
export async function checkColumns(db: ForgeDatabase) {
  await checkConnection(db).catch((cause: unknown) => {
    throw new Error('DATABASE_URL cannot be opened', { cause });
  });
  const unreadable = new Map<string, unknown>();
  for (const [table, columns] of Object.entries(COLUMNS)) {
    // Qualified, because SQLite reads a quoted name that it does not know as a string.
    for (const name of columns.map((column) => `${table}.${column}`)) {
      await sql`select ${sql.ref(name)} from ${sql.table(table)} limit 0`
        .execute(db)
        .catch((error: unknown) => unreadable.set(name, error));
    }
  }
  if (unreadable.size > 0) {
    const names = [...unreadable.keys()].join(', ');
    throw new AggregateError(unreadable.values(), `The database lacks, or does not let us read, ${names}`);
  }
}
