import { formatBytes } from '@care-binder/core/files';
import { t } from '@care-binder/core/i18n';
import { LIMITS } from '@care-binder/core/records';
import type { ReactElement } from 'react';

import { Group } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { CAN_DROP_FILES } from '@/platform/droppedFiles';
import type { Source } from '@/platform/pickers';

import { SOURCE_ICONS } from './SourceButtons';
import type { Intake } from './useIntake';

export function SourceRows({ intake, onScan }: { intake: Intake; onScan: () => void }): ReactElement {
  const row = (source: Source): ReactElement => (
    <Row
      icon={SOURCE_ICONS[source]}
      title={t(`documents.sources.${source}`)}
      subtitle={t(`documents.sources.${source}Hint`, { limit: formatBytes(LIMITS.fileBytes) })}
      onPress={() => intake.choose(source)}
    />
  );
  return (
    <>
      <Group>
        {row('camera')}
        <Row
          icon="layers"
          title={t('documents.sources.scan')}
          subtitle={t('documents.sources.scanHint')}
          onPress={onScan}
        />
        {row('photos')}
        {row('files')}
      </Group>
      {CAN_DROP_FILES && (
        <Text variant="detail" centered>
          {t('documents.sources.drop')}
        </Text>
      )}
    </>
  );
}
