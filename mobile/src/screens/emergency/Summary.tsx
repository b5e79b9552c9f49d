import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { EmergencySummary } from '@care-binder/core/summaries';
import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Inline } from '@/components/Stack';
import { TopFirst } from '@/components/TopFirst';
import { useSyncStatus } from '@/stores/syncStatus';

import { Allergies } from './sections/Allergies';
import { CaregiverWords } from './sections/CaregiverWords';
import { Conditions } from './sections/Conditions';
import { Contacts } from './sections/Contacts';
import { Freshness } from './sections/Freshness';
import { Identity } from './sections/Identity';
import { Insurance } from './sections/Insurance';
import { Medications } from './sections/Medications';
import { Steps } from './sections/Steps';

interface SummaryProps {
  summary: EmergencySummary;
  scrollRef: RefObject<ScrollView | null>;
}

/** In the order that a responder needs it. */
export function Summary({ summary, scrollRef }: SummaryProps): ReactElement {
  const hasArrived = useSyncStatus(({ emergencyReady }) => emergencyReady);
  const content = useRef<View>(null);
  const medications = useRef<View>(null);
  const steps = useRef<View>(null);
  const contacts = useRef<View>(null);

  function jumpTo(section: View | null): void {
    if (content.current) section?.measureLayout(content.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <View ref={content} collapsable={false} style={styles.sections}>
      <Inline wrap>
        <Jump name="steps" spoken={kindLabel('escalationStep', 'many')} onPress={() => jumpTo(steps.current)} />
        <Jump name="medications" onPress={() => jumpTo(medications.current)} />
        <Jump name="contacts" onPress={() => jumpTo(contacts.current)} />
      </Inline>
      {!hasArrived && <Notice icon="download-cloud" text={t('common.firstSync')} />}
      {summary.warnings.map((warning) => (
        <Notice key={warning} text={warning} />
      ))}
      {summary.profile && <Identity profile={summary.profile} today={summary.today} />}
      <TopFirst count={2}>
        <Allergies summary={summary} />
        <Conditions summary={summary} name="diagnoses" />
        <Conditions summary={summary} name="equipment" />
        <CaregiverWords summary={summary} />
        <Medications ref={medications} summary={summary} />
        <Steps ref={steps} summary={summary} />
        <Contacts ref={contacts} summary={summary} />
        <Insurance summary={summary} />
        <Freshness />
      </TopFirst>
    </View>
  );
}

interface JumpProps {
  name: 'steps' | 'medications' | 'contacts';
  spoken?: string;
  onPress: () => void;
}

function Jump({ name, spoken, onPress }: JumpProps): ReactElement {
  const label = t(`emergency.jump.${name}`);
  return (
    <Chip label={label} spokenLabel={t('emergency.jump.spoken', { section: spoken ?? label })} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  // Up against the banner: every point here is one less for the allergies.
  sections: { gap: 6, marginTop: -14 },
});
