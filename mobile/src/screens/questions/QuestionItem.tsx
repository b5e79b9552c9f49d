import { t } from '@care-binder/core/i18n';
import { isOpen, markAnswered, type Question } from '@care-binder/core/visits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from '@/components/Checkbox';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Stack';
import { space } from '@/constants/theme';
import { useRecordLinks } from '@/hooks/useRecordLinks';
import { save } from '@/hooks/writes';

import { LiveField, useLiveText } from '../visits/LiveField';

interface QuestionItemProps {
  question: Question;
  /** Adds a button to its form. */
  editable?: boolean;
}

/** One tap marks it answered, and opens a box for the answer. */
export function QuestionItem({ question, editable }: QuestionItemProps): ReactElement {
  const { edit } = useRecordLinks();
  const answer = useLiveText(question, 'answer');
  const { text, source } = question.data;
  return (
    <Stack gap="sm" style={styles.item}>
      <Inline gap="xs">
        <Stack grow>
          <Checkbox
            label={text}
            hint={source === 'manual' && editable ? undefined : t(`visits.questions.source.${source}`)}
            checked={!isOpen(question)}
            onChange={(isAnswered) => save([markAnswered(question, isAnswered)])}
          />
        </Stack>
        {editable && (
          <IconButton icon="edit-2" label={t('visits.questions.editSpoken', { text })} onPress={() => edit(question)} />
        )}
      </Inline>
      {(!isOpen(question) || answer.text !== '' || answer.status !== 'untouched') && (
        <LiveField
          live={answer}
          label={t('visits.questions.answerTo', { text })}
          placeholder={t('visits.questions.answerHint')}
          lines={1}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.md },
});
