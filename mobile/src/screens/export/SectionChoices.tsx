import { EXPORT_SECTIONS, sectionLabel, type ExportSection } from '@care-binder/core/exporting';
import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Inline, Stack } from '@/components/Stack';

interface SectionChoicesProps {
  ticked: readonly ExportSection[];
  onChange: (ticked: readonly ExportSection[]) => void;
}

function hintOf(section: ExportSection): string | undefined {
  if (section === 'profile') return t('exporting.profileHint');
  return section === 'document' ? t('exporting.documentsHint') : undefined;
}

export function SectionChoices({ ticked, onChange }: SectionChoicesProps): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel>{t('exporting.sections')}</SectionLabel>
      <Card>
        <Inline wrap>
          <Button
            compact
            meaning="secondary"
            label={t('exporting.tickAll')}
            onPress={() => onChange(EXPORT_SECTIONS)}
          />
          <Button compact meaning="secondary" label={t('exporting.tickNone')} onPress={() => onChange([])} />
        </Inline>
        <Stack gap="none" role="group" aria-label={t('exporting.sections')}>
          {EXPORT_SECTIONS.map((section) => (
            <Checkbox
              key={section}
              label={sectionLabel(section)}
              hint={hintOf(section)}
              checked={ticked.includes(section)}
              onChange={(isTicked) =>
                onChange(isTicked ? [...ticked, section] : ticked.filter((one) => one !== section))
              }
            />
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
