import { t } from '@care-binder/core/i18n';
import { useController } from 'react-hook-form';

import { closeDraft, draftFile, draftPhoto } from '@/files/drafts';
import { PICTURE_SIZES, type PictureSize } from '@/files/pictures';

import { useCleanUp } from './useCleanUp';
import { useIntake, type Intake } from './useIntake';

interface FileField {
  /** A saved document's, or a draft's, which the form must save with its record. */
  id?: string;
  intake: Intake;
  clear: () => void;
}

/** A form field that links to one document. */
export function useFileField(name: string, options: { photoSize: PictureSize; takesOnlyPhotos?: boolean }): FileField {
  const { field } = useController({ name });
  const cleanUp = useCleanUp();
  const id = typeof field.value === 'string' ? field.value : undefined;
  const intake = useIntake(async ({ file }, source) => {
    const isPhoto = source !== 'files' || options.takesOnlyPhotos;
    let linked = id;
    // Meanwhile the form will not save, which would leave the file out unnoticed.
    field.onChange({ problem: t('documents.add.wait') });
    try {
      const draft = await (isPhoto ? draftPhoto(file, PICTURE_SIZES[options.photoSize]) : draftFile(file));
      cleanUp(() => closeDraft(draft.id));
      linked = draft.id;
    } finally {
      field.onChange(linked ?? null);
    }
  }, false);
  return { id, intake, clear: () => field.onChange(null) };
}
