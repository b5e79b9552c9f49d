import { EXTENSIONS, fileNameOf } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';
import { update, type BinderRecord } from '@care-binder/core/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { useHeldFile } from '@/files/hooks';
import { deleteWithUndo, save } from '@/hooks/writes';
import { uriOf, type DeviceFile } from '@/platform/deviceFile';
import { HAS_PHOTO_LIBRARY, saveToPhotoLibrary } from '@/platform/photoLibrary';
import { SHARE_ACTION, shareFile } from '@/platform/shareFile';
import { toast } from '@/stores/toast';

export function DocumentActions({ document }: { document: BinderRecord<'document'> }): ReactElement {
  const { title, mimeType, pinned } = document.data;
  const { file } = useHeldFile(document.id);
  const name = fileNameOf(title, EXTENSIONS[mimeType]);

  const handOver = (work: (original: DeviceFile) => Promise<void>) => () =>
    work(file!).catch(() => toast(t('documents.viewer.shareFailed')));

  const share = handOver((original) => shareFile({ name, mimeType, content: { uri: uriOf(original) } }));
  const saveToPhotos = handOver(async (original) =>
    toast(t(`documents.viewer.photos.${await saveToPhotoLibrary(original, EXTENSIONS[mimeType])}`)),
  );

  async function togglePin(): Promise<void> {
    const isSaved = await save([update(document, { pinned: !pinned })]);
    if (isSaved && !pinned) toast(t('documents.viewer.pinned'));
  }

  return (
    <Inline wrap gap="none" style={styles.actions}>
      <Button
        compact
        meaning="link"
        icon={SHARE_ACTION}
        label={t(`documents.viewer.${SHARE_ACTION}`)}
        disabled={!file}
        onPress={share}
      />
      {HAS_PHOTO_LIBRARY && mimeType !== 'application/pdf' && (
        <Button
          compact
          meaning="link"
          icon="image"
          label={t('documents.viewer.photos.save')}
          disabled={!file}
          onPress={saveToPhotos}
        />
      )}
      <Button
        compact
        meaning="link"
        icon="bookmark"
        label={t(pinned ? 'documents.viewer.unpin' : 'documents.viewer.pin')}
        onPress={togglePin}
      />
      <Button
        compact
        meaning="destructive"
        icon="trash-2"
        label={t('common.delete')}
        onPress={() => deleteWithUndo(document)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-evenly' },
});
