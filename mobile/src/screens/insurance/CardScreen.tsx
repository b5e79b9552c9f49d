import { t } from '@care-binder/core/i18n';
import { CARD_FIELDS, CARD_SIDES } from '@care-binder/core/insurance';
import type { ReactElement } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { Header } from '@/components/Header';
import { Frame } from '@/components/Screen';
import { useRecord } from '@/hooks/useBinder';
import type { ScreenProps } from '@/navigation/types';

import { FileView } from '../documents/viewing/FileView';
import { MissingRecord } from '../records/MissingRecord';
import { useShownAtDesk } from './useShownAtDesk';

export function CardScreen({ route, navigation }: ScreenProps<'InsuranceCard'>): ReactElement {
  const { profileId, planId, side } = route.params;
  const { data: profile } = useRecord('profile', profileId);
  const planQuery = useRecord('insurance', planId);
  const plan = planQuery.data?.data;
  const cards = {
    front: useRecord('document', plan?.[CARD_FIELDS.front]),
    back: useRecord('document', plan?.[CARD_FIELDS.back]),
  };
  useShownAtDesk();

  const card = cards[side]?.data;
  if (!plan || !card) return <MissingRecord kind="document" query={plan ? cards[side] : planQuery} />;
  const sides = CARD_SIDES.filter((one) => cards[one].data);
  return (
    <Frame
      header={<Header title={plan.carrier} subtitle={profile?.data.name} />}
      pinned={
        <ChipBar label={t('insurance.form.card')}>
          {sides.map((one) => (
            <Chip
              key={one}
              label={t(`insurance.card.${one}`)}
              chosen={one === side}
              onPress={() => navigation.setParams({ side: one })}
            />
          ))}
        </ChipBar>
      }
    >
      <FileView key={card.id} document={card} />
    </Frame>
  );
}
