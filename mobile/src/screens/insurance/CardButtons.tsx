import { t } from '@care-binder/core/i18n';
import { CARD_FIELDS, CARD_SIDES, type CardSide } from '@care-binder/core/insurance';
import type { BinderRecord } from '@care-binder/core/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useFileStanding } from '@/files/hooks';
import { useRecord } from '@/hooks/useBinder';
import { Pressable } from '@/platform/primitives';

import { FileBadges } from '../documents/FileBadges';
import { CardPicture } from './CardPicture';

type Plan = BinderRecord<'insurance'>;

/** The sides of a plan's card that there are. Each opens full screen. */
export function CardButtons({ plan }: { plan: Plan }): ReactElement[] {
  return CARD_SIDES.map((side) => <CardButton key={side} plan={plan} side={side} />);
}

function CardButton({ plan, side }: { plan: Plan; side: CardSide }): ReactElement | null {
  const navigation = useNavigation();
  const { data: card } = useRecord('document', plan.data[CARD_FIELDS[side]]);
  if (!card) return null;
  const label = t(`insurance.card.${side}`);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('InsuranceCard', { profileId: plan.profileId, planId: plan.id, side })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Inline>
        <Text variant="label" color="action">
          {label}
        </Text>
        <Icon name="maximize-2" size={16} />
      </Inline>
      <Trouble card={card} />
      <CardPicture key={card.id} id={card.id} mimeType={card.data.mimeType} />
    </Pressable>
  );
}

function Trouble({ card }: { card: BinderRecord<'document'> }): ReactElement | null {
  return useFileStanding(card) === 'done' ? null : <FileBadges document={card} />;
}

const styles = StyleSheet.create({
  button: { gap: space.xs },
  pressed: { opacity: 0.7 },
});
