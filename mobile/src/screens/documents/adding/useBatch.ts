import { calendarDateOf } from '@care-binder/core/dates';
import { titleFromName } from '@care-binder/core/files';
import { formatDate } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useRef, useState } from 'react';

import { binder } from '@/db';
import { closeDraft, draftFile, draftPhoto, type Draft } from '@/files/drafts';
import { PICTURE_SIZES } from '@/files/pictures';

import { useCleanUp } from './useCleanUp';
import { useIntake, type Intake } from './useIntake';

export interface BatchFile extends Draft {
  name: string;
  /** Until someone types another. */
  title: string;
  /** The title under which the same bytes are already there. Such a file is not saved unless it is added again. */
  sameAs?: string;
}

interface Batch {
  files: BatchFile[];
  duplicates: BatchFile[];
  intake: Intake;
  remove: (id: string) => void;
  addAgain: (id: string) => void;
}

/** The files that are about to become documents. */
export function useBatch(profileId: string): Batch {
  const [all, setAll] = useState<BatchFile[]>([]);
  const untitled = useRef(0);
  const cleanUp = useCleanUp();

  function standInTitle(source: 'photoTitle' | 'fileTitle'): string {
    const title = t(`documents.add.${source}`, { date: formatDate(calendarDateOf(new Date())) });
    return ++untitled.current > 1 ? `${title} (${untitled.current})` : title;
  }

  const intake = useIntake(async ({ name, file }, source) => {
    const draft = await (source === 'files' ? draftFile(file) : draftPhoto(file, PICTURE_SIZES.full));
    cleanUp(() => closeDraft(draft.id));
    const { records } = await binder.list(profileId, 'document', { where: { sha256: draft.sha256 }, limit: 1 });
    const title =
      titleFromName(name) ?? standInTitle(draft.mimeType === 'application/pdf' ? 'fileTitle' : 'photoTitle');
    setAll((others) => {
      const sameAs = records[0]?.data.title ?? others.find(({ sha256 }) => sha256 === draft.sha256)?.title;
      return [...others, { ...draft, name, title, sameAs }];
    });
  }, true);

  return {
    files: all.filter(({ sameAs }) => !sameAs),
    duplicates: all.filter(({ sameAs }) => sameAs),
    intake,
    remove(id) {
      setAll((files) => files.filter((file) => file.id !== id));
      closeDraft(id);
    },
    addAgain: (id) => setAll((files) => files.map((file) => (file.id === id ? { ...file, sameAs: undefined } : file))),
  };
}
