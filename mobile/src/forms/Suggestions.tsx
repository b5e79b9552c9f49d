import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Inline } from '@/components/Stack';

interface SuggestionsProps {
  offered: readonly string[];
  onChoose: (suggestion: string) => void;
}

export function Suggestions({ offered, onChoose }: SuggestionsProps): ReactElement | null {
  if (offered.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {offered.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          spokenLabel={t('common.form.use', { suggestion })}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </Inline>
  );
}
