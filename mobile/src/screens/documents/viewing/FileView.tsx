import { t } from '@care-binder/core/i18n';
import type { BinderRecord } from '@care-binder/core/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { column, space } from '@/constants/theme';
import { useFileStanding, useHeldFile } from '@/files/hooks';
import { FileViewer } from '@/platform/FileViewer';
import { View } from '@/platform/primitives';
import type { ViewerProblem } from '@/platform/viewer/types';

import { NotHere } from './NotHere';
import { PasswordPrompt } from './PasswordPrompt';
import { viewerPropsOf } from './viewerProps';

function Instead({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.instead}>
      {children}
    </ScrollView>
  );
}

/** A document's pages in all the room that is left, or why they cannot be shown. */
export function FileView({ document }: { document: BinderRecord<'document'> }): ReactElement {
  const { mimeType } = document.data;
  const standing = useFileStanding(document);
  // Only Safari draws HEIC, so it is shown through a JPEG.
  const { file, isUnreadable } = useHeldFile(document.id, mimeType === 'image/heic' ? 'full' : undefined);
  const [problem, setProblem] = useState<ViewerProblem>();
  const [password, setPassword] = useState<string>();

  function unlock(typed: string): void {
    setPassword(typed);
    setProblem(undefined);
  }

  if (standing === 'onServer' || standing === 'onAnotherDevice') {
    return (
      <Instead>
        <NotHere document={document} />
      </Instead>
    );
  }
  if (problem === 'locked' || problem === 'wrongPassword') {
    return (
      <Instead>
        <PasswordPrompt wasWrong={problem === 'wrongPassword'} onSubmit={unlock} />
      </Instead>
    );
  }
  if (isUnreadable || problem === 'unreadable') {
    return (
      <Instead>
        <EmptyState
          icon="alert-circle"
          title={t('documents.viewer.unreadable')}
          hint={t('documents.viewer.unreadableHint')}
        />
      </Instead>
    );
  }
  if (!file)
    return (
      <Instead>
        <Text centered>{t('documents.viewer.words.opening')}</Text>
      </Instead>
    );

  return (
    <>
      {problem === 'incomplete' && <Notice announce text={t('documents.viewer.incomplete')} />}
      <View style={styles.viewer}>
        <FileViewer
          {...viewerPropsOf(file, mimeType)}
          password={password}
          onProblem={async (found) => setProblem(found)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  instead: { ...column, gap: space.md, padding: space.lg },
});
