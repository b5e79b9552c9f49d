import type { DocumentType } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';

import { readBase64, type DeviceFile } from '@/platform/deviceFile';
import type { ViewerProps } from '@/platform/viewer/types';

export function viewerPropsOf(file: DeviceFile, mimeType: DocumentType): Omit<ViewerProps, 'onProblem'> {
  return {
    isPdf: mimeType === 'application/pdf',
    sizeBytes: file.size,
    read: (start, end) => readBase64(file, start, end),
    words: t('documents.viewer.words', { returnObjects: true }),
  };
}
