import type { CalendarDate } from '@care-binder/core/dates';
import { choiceLabel, formatDay, joinParts, kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { JOURNAL_CATEGORIES } from '@care-binder/core/records';
import { recentJournalQuery, trendOf, type TrendDay } from '@care-binder/core/summaries';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, SectionLabel } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { TopFirst } from '@/components/TopFirst';
import { useRecords } from '@/hooks/useBinder';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ScreenProps } from '@/navigation/types';
import { View } from '@/platform/primitives';
import { useToday } from '@/stores/clock';

import { ProfileHeader } from '../records/ProfileHeader';
import { ChartCard } from './ChartCard';
import { severitySeries, sleepSeries } from './series';

export function TrendsScreen({ route }: ScreenProps<'Trends'>): ReactElement {
  const { profileId } = route.params;
  const today = useToday();
  const entries = useRecords(profileId, 'journalEntry', recentJournalQuery(today));
  const { add } = useRecordLinks();
  const days = entries.data && trendOf(entries.data.records, today);
  const hasFigures = days?.some(
    ({ severity, sleepHours }) => Object.keys(severity).length > 0 || sleepHours !== undefined,
  );
  return (
    <Screen header={<ProfileHeader profileId={profileId} title={t('journal.trends.title')} />}>
      <ReadState query={entries} unreadable={entries.data?.unreadable} />
      {days && hasFigures && <Trends days={days} today={today} />}
      {days && !hasFigures && (
        <EmptyState icon="bar-chart-2" title={t('journal.trends.emptyTitle')} hint={t('journal.trends.emptyHint')}>
          <Button icon="plus" label={kindLabel('journalEntry', 'add')} onPress={() => add(profileId, 'journalEntry')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Trends({ days, today }: { days: TrendDay[]; today: CalendarDate }): ReactElement {
  const dates = days.map(({ date }) => date);
  const mostSleep = Math.max(12, ...days.map(({ sleepHours = 0 }) => sleepHours));
  return (
    <TopFirst count={1}>
      <ChartCard
        title={t('journal.trends.severity')}
        hint={t('journal.trends.severityHint')}
        emptyText={t('journal.trends.noSeverity')}
        dates={dates}
        series={severitySeries(days)}
        max={10}
      />
      <ChartCard
        title={t('journal.trends.sleep')}
        hint={t('journal.trends.sleepHint')}
        emptyText={t('journal.trends.noSleep')}
        dates={dates}
        series={sleepSeries(days)}
        max={Math.ceil(mostSleep / 4) * 4}
      />
      <SectionLabel>{t('journal.trends.days')}</SectionLabel>
      <Card>
        <Stack role="list" aria-label={t('journal.trends.days')}>
          {[...days].reverse().map((day) => (
            <View key={day.date} accessible role="listitem">
              <Fact label={formatDay(day.date, today)} value={inWords(day)} />
            </View>
          ))}
        </Stack>
      </Card>
    </TopFirst>
  );
}

function inWords({ severity, sleepHours }: TrendDay): string {
  const severities = JOURNAL_CATEGORIES.filter((category) => category in severity).map((category) =>
    t('journal.trends.dayValue', { category: choiceLabel(category), value: severity[category] }),
  );
  const sleep = sleepHours !== undefined && t('journal.slept', { value: sleepHours });
  return joinParts(...severities, sleep) || t('journal.trends.nothing');
}
