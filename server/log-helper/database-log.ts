import type { ForgeDatabase } from './schema';

const BLOCKS_PER_QUERY = 8;

/**
 * A log that is still in the database, as it is until its job ends; null when it is not there.
 * It is plain text even when its name ends in `.zst`.
 */
export async function openDatabaseLog(db: ForgeDatabase, filename: string) {
  const path = `actions_log/${filename}`;
  const slashCount = path.split('/').length - 1;
  const file = await db
    .selectFrom('dbfs_meta')
    .select(['id', 'file_size'])
    .where('full_path', '=', `${slashCount}:${path}`)
    .executeTakeFirst();
  return file ? readBlocks(db, file.id, file.file_size) : null;
}

async function* readBlocks(db: ForgeDatabase, fileId: number, size: number) {
  let offset = 0;
  while (offset < size) {
    const blocks = await db
      .selectFrom('dbfs_data')
      .select(['blob_offset', 'blob_data'])
      .where('meta_id', '=', fileId)
      .where('blob_offset', '>=', offset)
      .where('blob_offset', '<', size)
      .orderBy('blob_offset')
      .limit(BLOCKS_PER_QUERY)
      .execute();
    const before = offset;
    for (const block of blocks) {
      if (block.blob_offset !== offset) break;
      const bytes = new Uint8Array(block.blob_data).subarray(0, size - offset);
      offset += bytes.length;
      yield bytes;
    }
    if (offset === before) throw new Error('The log left the database while it was being read');
  }
}
