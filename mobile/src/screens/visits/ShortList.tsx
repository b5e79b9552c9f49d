import { t } from '@care-binder/core/i18n';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';

const FIRST_SHOWN = 6;

interface ShortListProps<Item> {
  label?: string;
  items: readonly Item[];
  /** With its key. */
  row: (item: Item, index: number) => ReactElement;
}

/** A group of rows that says how many more there are, and draws them when asked. */
export function ShortList<Item>({ label, items, row }: ShortListProps<Item>): ReactElement {
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole || items.length <= FIRST_SHOWN + 1 ? items : items.slice(0, FIRST_SHOWN);
  return (
    <Group label={label}>
      {shown.map(row)}
      {shown !== items && (
        <Button meaning="link" label={t('visits.showAll', { count: items.length })} onPress={() => setWhole(true)} />
      )}
    </Group>
  );
}
