import { t } from '@care-binder/core/i18n';
import type { BinderRecord, FieldName, Kind } from '@care-binder/core/records';
import { keepBoth, LiveText, lostTexts, otherVersions, type LiveTextState } from '@care-binder/core/visits';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Input, type InputProps } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { binder } from '@/db';
import { useLeaveGuard } from '@/forms/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { useHoldScreen } from '@/stores/holds';

import { useConflicts } from './useConflicts';

export interface Live<K extends Kind> extends LiveTextState {
  record: BinderRecord<K>;
  field: FieldName<K>;
  editor: LiveText<K>;
}

export function useLiveText<K extends Kind>(record: BinderRecord<K>, field: FieldName<K>): Live<K> {
  const [editor] = useState(() => new LiveText(binder, record, field));
  useEffect(() => editor.notice(record), [editor, record]);
  return { ...useSyncExternalStore(editor.subscribe, editor.current), record, field, editor };
}

/** A box that saves as it is typed in. What another device wrote in it is offered underneath, where nothing moves. */
export function LiveField<K extends Kind>({ live, ...input }: InputProps & { live: Live<K> }): ReactElement {
  const { record, field, editor, text, status, problem, arrived = '' } = live;
  const [isFocused, setFocused] = useState(false);
  const conflicts = useConflicts(record);
  const versions = otherVersions(text, [arrived, ...lostTexts(conflicts, field)]);
  const keepAll = useTask(() => editor.settle(versions.reduce(keepBoth, text), conflicts));
  useHoldScreen(isFocused);
  useLeaveGuard(status === 'failed');

  return (
    <Stack gap="xs">
      <Input
        {...input}
        multiline
        autoCorrect={false}
        value={text}
        invalid={status === 'failed'}
        onChangeText={editor.type}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          void editor.leave();
        }}
      />
      {status === 'failed' ? (
        <Notice announce text={t('common.saveFailed', { reason: problem })}>
          <Button compact meaning="secondary" label={t('common.retry')} onPress={() => editor.type(text)} />
        </Notice>
      ) : (
        <Text variant="caption">{t(`visits.live.${status}`)}</Text>
      )}
      {versions.length > 0 && (
        <Notice announce icon="copy" title={t('visits.live.otherVersion')} text={versions.join('\n\n')}>
          <Button compact label={t('visits.live.keepBoth')} {...keepAll} />
        </Notice>
      )}
    </Stack>
  );
}
