import { isAnyOf } from '../core/db/expressions';
import type { FileStore } from '../core/file-store';

/** Keeps files in the database, so that one backup holds everything. */
export const postgresFileStore: FileStore = {
  async write(tx, fileId, content) {
    await tx.insertInto('fileContents').values({ fileId, content }).execute();
  },
  async read(db, fileId) {
    const row = await db
      .selectFrom('fileContents')
      .select('content')
      .where('fileId', '=', fileId)
      .executeTakeFirst();
    return row?.content ?? null;
  },
  async remove(tx, fileIds) {
    await tx.deleteFrom('fileContents').where(isAnyOf('fileId', fileIds)).execute();
  },
};
