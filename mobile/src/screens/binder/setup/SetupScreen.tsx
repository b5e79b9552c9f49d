import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { kindIcons } from '@/constants/kindIcons';
import { space } from '@/constants/theme';
import { useLeave } from '@/hooks/useLeave';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import type { ProfileProps } from '@/navigation/area';
import type { ScreenProps } from '@/navigation/types';

import { ProfileHeader } from '../../records/ProfileHeader';
import { useNoneConfirmation, type ConfirmableKind } from '../useNoneConfirmation';
import { SetupProgress } from './SetupProgress';
import { useSetupSteps, type SetupStep } from './useSetup';

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const { profileId } = route.params;
  const steps = useSetupSteps(profileId);
  const leave = useLeave();
  const isFinished = steps.length > 0 && steps.every(({ isDone }) => isDone);
  const leaving = steps.some(({ isDone }) => isDone) ? 'later' : 'skip';
  return (
    <Screen
      header={<ProfileHeader profileId={profileId} title={t('binder.setup.title')} />}
      footer={
        <Button
          meaning={isFinished ? 'primary' : 'secondary'}
          label={t(`binder.setup.${isFinished ? 'finish' : leaving}`)}
          onPress={leave}
        />
      }
    >
      <Text color="muted">{t('binder.setup.intro')}</Text>
      {steps.length > 0 && <SetupProgress steps={steps} />}
      <Group>
        {steps.map((step) => (
          <Step key={step.kind} profileId={profileId} {...step} />
        ))}
      </Group>
    </Screen>
  );
}

function Step({ profileId, kind, count, isDone }: SetupStep & ProfileProps): ReactElement {
  const { add } = useRecordLinks();
  const standing = count > 0 ? t('binder.setup.added', { count }) : t('binder.setup.none');
  return (
    <>
      <Row
        icon={isDone ? 'check' : kindIcons[kind]}
        tone={isDone ? 'quiet' : 'info'}
        title={t(`binder.setup.steps.${kind}.title`)}
        subtitle={isDone ? standing : t(`binder.setup.steps.${kind}.hint`)}
        onPress={() => add(profileId, kind, kind === 'contact' ? { emergency: true } : undefined)}
      />
      {count === 0 && (kind === 'allergy' || kind === 'medication') && <NoneButton profileId={profileId} kind={kind} />}
    </>
  );
}

function NoneButton({ profileId, kind }: ProfileProps & { kind: ConfirmableKind }): ReactElement {
  return <Inline style={styles.underRow}>{useNoneConfirmation(profileId, kind).actions}</Inline>;
}

const styles = StyleSheet.create({
  underRow: { paddingLeft: 76, paddingRight: space.lg, paddingBottom: space.md },
});
