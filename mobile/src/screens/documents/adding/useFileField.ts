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
  const intake = useIntake(async ({ file }, source) => {
    const isPhoto = source !== 'files' || options.takesOnlyPhotos;
    const { id } = await (isPhoto ? draftPhoto(file, PICTURE_SIZES[options.photoSize]) : draftFile(file));
    cleanUp(() => closeDraft(id));
    field.onChange(id);
  }, false);
  return { id: field.value ?? undefined, intake, clear: () => field.onChange(null) };
}
