import { joinParts } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { useNavigation } from '@react-navigation/native';
import { createElement, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { TopFirst } from '@/components/TopFirst';
import { useKeyFacts } from '@/hooks/useBinder';
import type { ProfileProps } from '@/navigation/area';
import { allAreas } from '@/navigation/areas';

import { ProfileHeader } from '../../records/ProfileHeader';
import { ChildCard } from './ChildCard';
import { SectionRow } from './SectionRow';
import { SiblingSwitch } from './SiblingSwitch';
import { SECTION_KINDS, useOverview } from './useOverview';
import { useReadAhead } from './useReadAhead';

export function BinderTab({ profileId }: ProfileProps): ReactElement {
  const navigation = useNavigation();
  const facts = useKeyFacts(profileId).data;
  const { overview, query } = useOverview(profileId);
  useReadAhead(profileId);
  const profile = facts?.profile.records[0];
  const severe = facts?.allergy.records.filter(({ data }) => data.severity === 'severe') ?? [];
  const cards = allAreas().flatMap(({ binderCards = [] }) => binderCards);
  return (
    <Screen
      header={
        <ProfileHeader profileId={profileId} title={t('common.tabs.Binder')}>
          <SiblingSwitch profileId={profileId} />
          <IconButton
            icon="search"
            label={t('binder.home.search')}
            onPress={() => navigation.navigate('Search', { profileId })}
          />
        </ProfileHeader>
      }
    >
      <ReadState query={query} unreadable={facts && facts.allergy.unreadable + facts.medication.unreadable} />
      {profile && <ChildCard profile={profile} />}
      {severe.length > 0 && (
        <Notice
          tone="emergency"
          icon="alert-triangle"
          title={t('binder.home.severeAllergies', { count: severe.length })}
          text={severe.map(({ data }) => joinParts(data.substance, data.reaction)).join('\n')}
        />
      )}
      {cards.map((card, index) => createElement(card(), { key: index, profileId }))}
      {overview && (
        <TopFirst count={0}>
          <Group label={t('binder.home.sections')}>
            {SECTION_KINDS.map((kind) => (
              <SectionRow key={kind} profileId={profileId} kind={kind} overview={overview} />
            ))}
          </Group>
          <Button
            meaning="secondary"
            icon="share"
            label={t('binder.home.export')}
            onPress={() => navigation.navigate('Export', { profileId })}
          />
        </TopFirst>
      )}
    </Screen>
  );
}
