import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';

interface NumberedStepProps {
  number: number;
  text: string;
  variant?: 'largeTitle' | 'title';
}

export function NumberedStep({ number, text, variant = 'largeTitle' }: NumberedStepProps): ReactElement {
  return (
    <Inline style={styles.step}>
      <Text variant={variant} weight="900">{`${number}.`}</Text>
      <Text variant={variant} weight="600" style={styles.text}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
