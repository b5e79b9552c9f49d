import type { DocumentType } from '@care-binder/core/files';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { colors, radius } from '@/constants/theme';
import { useHeldFile } from '@/files/hooks';
import { uriOf } from '@/platform/deviceFile';
import { FileViewer } from '@/platform/FileViewer';
import { View } from '@/platform/primitives';

import { viewerPropsOf } from '../documents/viewing/viewerProps';

/** Width over height of a wallet card. */
const CARD_SHAPE = 85.6 / 54;

/** One side of a card, which may be a photo or a PDF from the insurer. Give it the document's id as its key. */
export function CardPicture({ id, mimeType }: { id: string; mimeType: DocumentType }): ReactElement {
  const isPdf = mimeType === 'application/pdf';
  const { file } = useHeldFile(id, isPdf ? undefined : 'card');
  const [canShow, setCanShow] = useState(true);
  const isShown = file && canShow;
  return (
    <View aria-hidden testID="card" style={[styles.frame, !isShown && styles.empty]}>
      {!isShown && <Icon name="credit-card" size={36} color="muted" />}
      {isShown && isPdf && (
        <FileViewer {...viewerPropsOf(file, mimeType)} isPreview onProblem={async () => setCanShow(false)} />
      )}
      {isShown && !isPdf && <Image source={{ uri: uriOf(file) }} resizeMode="contain" style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: CARD_SHAPE,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  empty: { alignItems: 'center', justifyContent: 'center' },
  picture: { width: '100%', height: '100%' },
});
