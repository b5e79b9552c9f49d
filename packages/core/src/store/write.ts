import type { Change } from '../records';
import { isProfileMarker } from '../sync/merge';
import type { Author } from './author';
import type { Database } from './database';
import { Draft } from './draft';
import { markPending } from './outbox';
import { emptyProfile, saveRecords } from './rows';

export function writeChanges(database: Database, author: Author, changes: readonly Change[]): Promise<void> {
  return database.write('edit', async (transaction) => {
    const draft = new Draft(transaction.sql, author, author.now() + transaction.meta.clockOffset);
    await draft.apply(changes);
    await draft.requireProfiles();
    const edited = [...draft.edited.values()];
    if (edited.length === 0) return;

    await markPending(transaction, edited);
    await saveRecords(transaction, edited);
    for (const { id } of edited.filter(isProfileMarker)) await emptyProfile(transaction, id);
    transaction.onCommit = () => draft.written.forEach((fields, id) => author.remember(id, fields));
  });
}
