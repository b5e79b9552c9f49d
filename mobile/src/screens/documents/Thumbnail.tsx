import type { DocumentType } from '@care-binder/core/files';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { colors, radius } from '@/constants/theme';
import { usePicture } from '@/files/hooks';
import { View } from '@/platform/primitives';

export function Thumbnail({ id, mimeType }: { id: string; mimeType: DocumentType }): ReactElement {
  const uri = usePicture(id, mimeType, 'thumbnail');
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image testID="thumbnail" source={{ uri }} style={styles.picture} />
      ) : (
        <Icon name={mimeType === 'application/pdf' ? 'file-text' : 'image'} size={22} color="actionPressed" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.tint,
  },
  picture: { width: '100%', height: '100%' },
});
