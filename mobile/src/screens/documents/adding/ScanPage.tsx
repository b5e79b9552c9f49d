import { t } from '@care-binder/core/i18n';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius } from '@/constants/theme';
import type { ScannedPage } from '@/files/scan';
import { uriOf } from '@/platform/deviceFile';
import { View } from '@/platform/primitives';

const PREVIEW_SIZE = 128;

interface ScanPageProps {
  page: ScannedPage;
  number: number;
  isLast: boolean;
  onMove: (by: -1 | 1) => void;
  onTurn: () => void;
  onRemove: () => void;
}

export function ScanPage({ page, number, isLast, onMove, onTurn, onRemove }: ScanPageProps): ReactElement {
  return (
    <Inline gap="md">
      <View aria-hidden style={styles.frame}>
        <Image
          source={{ uri: uriOf(page.photo) }}
          resizeMode="contain"
          resizeMethod="resize"
          style={[styles.preview, { transform: [{ rotate: `${page.turns * 90}deg` }] }]}
        />
      </View>
      <Stack grow gap="xs">
        <Inline style={styles.heading}>
          <Text variant="title">{t('documents.scan.page', { number })}</Text>
          <IconButton icon="trash-2" label={t('documents.scan.remove', { number })} onPress={onRemove} />
        </Inline>
        <Inline wrap gap="xs">
          <IconButton
            look="tinted"
            icon="arrow-up"
            label={t('documents.scan.earlier', { number })}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            look="tinted"
            icon="arrow-down"
            label={t('documents.scan.later', { number })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton look="tinted" icon="rotate-cw" label={t('documents.scan.turn', { number })} onPress={onTurn} />
        </Inline>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.small, backgroundColor: colors.page },
  heading: { justifyContent: 'space-between' },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE },
});
