import { toInstant } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import type { FileKind } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';

interface NewFile {
  kind: FileKind;
  /** Null for a file that the server generated. */
  uploaderId: string | null;
  content: Buffer;
}

/** Returns the id of the stored file. */
export async function storeFile(
  deps: Deps,
  tx: Transaction,
  { content, ...file }: NewFile,
): Promise<string> {
  const { id } = await tx
    .insertInto('files')
    .values({ ...file, createdAt: toInstant(deps.clock.now()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await deps.files.write(tx, id, content);
  return id;
}
