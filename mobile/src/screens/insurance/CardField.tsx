import { t } from '@care-binder/core/i18n';
import { CARD_FIELDS, type CardSide } from '@care-binder/core/insurance';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { draftOf } from '@/files/drafts';
import { FieldFrame } from '@/forms/FieldFrame';
import { useRecord } from '@/hooks/useBinder';

import { IntakeNotices } from '../documents/adding/IntakeNotices';
import { SourceButtons } from '../documents/adding/SourceButtons';
import { useFileField } from '../documents/adding/useFileField';
import { CardPicture } from './CardPicture';

export function CardField({ side }: { side: CardSide }): ReactElement {
  const { id, intake, clear } = useFileField(CARD_FIELDS[side], { photoSize: 'page' });
  const { data: saved } = useRecord('document', id);
  const mimeType = (draftOf(id) ?? saved?.data)?.mimeType;
  const label = t(`insurance.card.${side}`);
  return (
    <FieldFrame optional label={label}>
      {id && mimeType ? (
        <>
          <CardPicture key={id} id={id} mimeType={mimeType} />
          <Inline>
            <Button
              compact
              meaning="link"
              icon="x"
              label={t('insurance.form.remove')}
              spokenLabel={t('common.form.part', { label, part: t('insurance.form.remove') })}
              onPress={clear}
            />
          </Inline>
        </>
      ) : (
        <SourceButtons intake={intake} purpose={label} />
      )}
      <IntakeNotices intake={intake} />
    </FieldFrame>
  );
}
