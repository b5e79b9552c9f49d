import { t } from '@care-binder/core/i18n';
import { fold } from '@care-binder/core/text';
import type { ReactElement } from 'react';

import { Input } from '@/components/Input';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Suggestions } from './Suggestions';
import { useTypedField } from './useTypedField';

const MOST_SUGGESTIONS = 6;

function readTags(text: string): string[] | null {
  const typed = text.split(/[,;，、،]/).map((tag) => tag.trim());
  const tags = [...new Map(typed.filter(Boolean).map((tag) => [fold(tag), tag])).values()];
  return tags.length > 0 ? tags : null;
}

export function TagsField({
  name,
  suggestions = [],
  ...frame
}: FieldProps & { suggestions?: readonly string[] }): ReactElement {
  const { value, error, typed, type, ref } = useTypedField<string[]>(name, (tags) => tags?.join(', ') ?? '', readTags);
  const chosen = value ?? [];
  const offered = suggestions
    .filter((tag) => !chosen.some((one) => fold(one) === fold(tag)))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <FieldFrame hint={t('common.form.tagsHint')} {...frame} error={error}>
      <Input ref={ref} label={frame.label} autoCapitalize="none" value={typed} invalid={!!error} onChangeText={type} />
      <Suggestions offered={offered} onChoose={(tag) => type([...chosen, tag].join(', '))} />
    </FieldFrame>
  );
}
