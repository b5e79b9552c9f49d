import { onBinderChange } from '@/db';
import { fileStore } from '@/platform/fileStore';
import { clearTemporaryFiles } from '@/platform/temporaryFiles';
import { onSynced, registerFileKeeper } from '@/sync';

import { fetchKeptFiles } from './downloads';
import { draftOf, removeAbandonedFiles } from './drafts';
import { documentIdOf, heldFiles, NO_FILES, useFiles } from './state';
import { stopTransfers } from './transfers';
import { countUnsentFiles, sendWaitingFiles } from './uploads';

/** Whatever fails here is tried again after the next sync, or at the next launch. */
const later = (): void => {};

async function loadFiles(): Promise<void> {
  try {
    // The names come first: a file that arrives between the two reads is then never taken for a stray.
    const names = await fileStore.names();
    const held = Object.fromEntries((await heldFiles.all()).map(({ id, state }) => [id, state]));
    useFiles.setState((files) => ({ held: { ...held, ...files.held } }));
    const isStray = (id: string): boolean => !held[id] && !draftOf(id) && !(id in useFiles.getState().fetching);
    await fileStore.remove(names.filter((name) => isStray(documentIdOf(name))));
  } finally {
    useFiles.setState({ isLoaded: true });
  }
  clearTemporaryFiles();
  await removeAbandonedFiles();
}

async function removeAll(): Promise<void> {
  stopTransfers();
  useFiles.setState(NO_FILES);
  await fileStore.remove(await fileStore.names());
  clearTemporaryFiles();
}

function keepFilesMoving(): () => void {
  const loading = loadFiles().catch(later);
  // Syncs come every half minute, and most bring nothing that concerns a file.
  let mayHaveWork = true;

  async function moveFiles(): Promise<void> {
    if (!mayHaveWork) return;
    mayHaveWork = false;
    await loading;
    const outcomes = await Promise.all([sendWaitingFiles().catch(later), fetchKeptFiles().catch(later)]);
    mayHaveWork ||= !outcomes.every(Boolean);
  }

  const stopWatchingSyncs = onSynced(() => void moveFiles());
  const stopWatchingChanges = onBinderChange((kinds) => {
    const profilesChanged = kinds === 'all' || kinds.has('profile');
    mayHaveWork ||= profilesChanged || kinds.has('document') || kinds.has('insurance');
    if (profilesChanged) removeAbandonedFiles().catch(later);
  });
  return () => {
    stopWatchingSyncs();
    stopWatchingChanges();
  };
}

/** Uploads and downloads after each good sync. None of that code runs before the first paint. */
export function startFiles(): () => void {
  registerFileKeeper({
    countUnsent: () => countUnsentFiles(),
    send: async () => void (await sendWaitingFiles()),
    removeAll,
  });
  let stop: (() => void) | undefined;
  const start = setTimeout(() => (stop = keepFilesMoving()));
  return () => {
    clearTimeout(start);
    stop?.();
  };
}
