import type { DocumentCategory } from '@care-binder/core/files';
import { choiceLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { DOCUMENT_CATEGORIES } from '@care-binder/core/records';
import { memo, type ReactElement } from 'react';

import { Chip, ChipBar } from '@/components/Chip';

import type { CategoryCounts } from './useDocuments';

interface CategoryChipsProps {
  counts: CategoryCounts;
  total: number;
  chosen?: DocumentCategory;
  onChoose: (category?: DocumentCategory) => void;
}

export const CategoryChips = memo(function CategoryChips({
  counts,
  total,
  chosen,
  onChoose,
}: CategoryChipsProps): ReactElement {
  return (
    <ChipBar label={t('documents.list.categories')}>
      {[undefined, ...DOCUMENT_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={t('documents.list.chip', {
            label: category ? choiceLabel(category) : t('common.all'),
            total: category ? (counts[category] ?? 0) : total,
          })}
          chosen={category === chosen}
          onPress={() => onChoose(category)}
        />
      ))}
    </ChipBar>
  );
});
