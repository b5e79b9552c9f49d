import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { isKnownKind, type Kind } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';

interface MissingRecordProps {
  kind: Kind;
  query?: { isError: boolean; isFetching: boolean; refetch: () => unknown };
}

/** In the place of a record that is still being read, failed to be read, or is not there. */
export function MissingRecord({ kind, query }: MissingRecordProps): ReactElement {
  if (query?.isFetching) return <Screen />;
  return (
    <Screen header={<Header title={isKnownKind(kind) ? kindLabel(kind, 'one') : t('common.appName')} />}>
      {query && <ReadState query={query} />}
      {!query?.isError && <EmptyState icon="search" title={t('common.gone')} hint={t('common.goneHint')} />}
    </Screen>
  );
}
