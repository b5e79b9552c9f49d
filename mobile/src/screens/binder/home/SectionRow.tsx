import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { allergyStanding, medicationStanding } from '@care-binder/core/profiles';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { kindIcons } from '@/constants/kindIcons';
import { useRecordLinks } from '@/hooks/useRecordLinks';

import type { Overview, SectionKind } from './useOverview';

function summaryOf(kind: SectionKind, { profile, counts, currentMedications }: Overview): string {
  if (profile && kind === 'medication') {
    const standing = medicationStanding(profile.data, currentMedications);
    return standing === 'listed'
      ? t('medications.currentCount', { count: currentMedications })
      : t(`medications.${standing}`);
  }
  if (profile && kind === 'allergy') {
    const standing = allergyStanding(profile.data, counts.allergy);
    if (standing !== 'listed') return t(`binder.allergies.${standing}`);
  }
  return counts[kind] > 0 ? t('binder.home.count', { count: counts[kind] }) : t('binder.home.nothing');
}

interface SectionRowProps {
  profileId: string;
  kind: SectionKind;
  overview: Overview;
}

export function SectionRow({ profileId, kind, overview }: SectionRowProps): ReactElement {
  const { list, add } = useRecordLinks();
  return (
    <Row
      icon={kindIcons[kind]}
      title={kindLabel(kind, 'many')}
      subtitle={summaryOf(kind, overview)}
      trailing={<IconButton icon="plus" label={kindLabel(kind, 'add')} onPress={() => add(profileId, kind)} />}
      onPress={() => list(profileId, kind)}
    />
  );
}
