import { fileStandingOf, type DocumentType, type FileStanding } from '@care-binder/core/files';
import type { BinderRecord } from '@care-binder/core/records';
import { useQuery } from '@tanstack/react-query';

import { uriOf, type DeviceFile } from '@/platform/deviceFile';
import { fileStore } from '@/platform/fileStore';
import { useSyncStatus } from '@/stores/syncStatus';

import { fetchFile } from './downloads';
import { pictureOf, type PictureSize } from './pictures';
import { letGo, useFiles } from './state';

/** Undefined until the device has read which files it holds. */
export function useFileStanding({ id, file }: BinderRecord<'document'>): FileStanding | undefined {
  return useFiles(({ isLoaded, held, sending }) =>
    isLoaded ? fileStandingOf({ isOnServer: !!file, held: held[id], isSending: sending[id] !== undefined }) : undefined,
  );
}

export interface HeldRead {
  file?: DeviceFile;
  isUnreadable: boolean;
}

/** A file that the device holds, or a picture of it. With no id, or while it is not held, there is none. */
export function useHeldFile(id: string | undefined, size?: PictureSize): HeldRead {
  const isHeld = useFiles(({ held }) => !!id && !!held[id]);
  const { data, isError } = useQuery({
    queryKey: ['heldFile', id, size, isHeld],
    enabled: isHeld,
    gcTime: 0,
    structuralSharing: false,
    async queryFn() {
      const file = await (size ? pictureOf(id!, size) : fileStore.get(id!));
      // The bytes were removed behind the app's back, so the file is fetched like any other that is not here.
      if (!file) await letGo([id!]);
      return file;
    },
  });
  return { file: data ?? undefined, isUnreadable: isError };
}

/** The address of an upright picture, if the file is an image on this device. */
export function usePicture(
  id: string | undefined,
  mimeType: DocumentType | undefined,
  size: PictureSize,
): string | undefined {
  const { file } = useHeldFile(mimeType?.startsWith('image/') ? id : undefined, size);
  return file && uriOf(file);
}

/** Fetches a file that is not on the device, and tries again after each good sync. */
export function useDownload(document: BinderRecord<'document'>): { failure?: string; retry: () => unknown } {
  const { id, file } = document;
  const isNeeded = useFileStanding(document) === 'onServer';
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['download', id, isNeeded && lastSyncedAt],
    enabled: isNeeded,
    gcTime: 0,
    queryFn: () => fetchFile(id, file!).then(() => true),
  });
  return { failure: isFetching ? undefined : error?.message, retry: refetch };
}
