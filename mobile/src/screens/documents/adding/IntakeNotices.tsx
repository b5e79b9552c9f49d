import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import type { Intake } from './useIntake';

export function IntakeNotices({ intake }: { intake: Intake }): ReactElement {
  const { isBusy, isCameraDenied, refusals, choose } = intake;
  return (
    <>
      {isCameraDenied && (
        <Notice
          announce
          icon="camera-off"
          title={t('documents.sources.cameraDenied')}
          text={t('documents.sources.cameraWhy')}
        >
          <Button compact label={t('documents.sources.fileInstead')} onPress={() => choose('files')} />
          <Button
            compact
            meaning="secondary"
            label={t('documents.sources.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
      {refusals.map(({ name, reason }, index) => (
        <Notice key={index} announce title={name && t('documents.refused.named', { name })} text={reason} />
      ))}
      {isBusy && <Notice tone="info" icon="loader" text={t('documents.sources.working')} />}
    </>
  );
}
