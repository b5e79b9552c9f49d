import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { fieldsOf } from '@/forms/RecordField';

export const DocumentField = fieldsOf('document');

/** Everything that people say about a document, apart from its title. */
export function DetailFields(): ReactElement {
  return (
    <>
      <DocumentField name="category" />
      <DocumentField name="docDate" />
      <DocumentField name="notes" />
      <DocumentField name="pinned" hint={t('documents.add.pinHint')} />
    </>
  );
}
