import { kindLabel } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { stepsBySituation } from '@care-binder/core/summaries';
import { Fragment, type ReactElement } from 'react';

import { useRecordLinks } from '@/hooks/useRecordLinks';

import { NumberedStep } from '../NumberedStep';
import { EditLink } from './EditLink';
import { GroupHeading, Line, Panel, type SectionProps } from './Panel';

export function Steps({ summary: { steps, profile }, ref }: SectionProps): ReactElement {
  const { add, list } = useRecordLinks();
  const hasSteps = steps.entries.length > 0;
  return (
    <Panel
      ref={ref}
      title={kindLabel('escalationStep', 'many')}
      aside={hasSteps ? t('emergency.steps.source') : undefined}
      listing={steps}
    >
      {stepsBySituation(steps.entries).map(({ label, entries }) => (
        <Fragment key={entries[0]?.id}>
          <GroupHeading label={label} />
          {entries.map(({ id, data, cautions }, index) => (
            <Line key={id} cautions={cautions}>
              <NumberedStep number={index + 1} text={data.text} />
            </Line>
          ))}
        </Fragment>
      ))}
      {profile && (
        <EditLink
          icon={hasSteps ? 'edit-2' : 'plus'}
          label={t(hasSteps ? 'emergency.steps.edit' : 'emergency.steps.add')}
          onPress={() => (hasSteps ? list : add)(profile.id, 'escalationStep')}
        />
      )}
    </Panel>
  );
}
