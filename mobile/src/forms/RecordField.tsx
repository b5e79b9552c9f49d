import { choiceLabel, fieldLabel } from '@care-binder/core/format';
import { definitionOf, typedBefore, type Field, type FieldName, type Kind } from '@care-binder/core/records';
import { fold } from '@care-binder/core/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';

import { recentQuery } from '@/hooks/useBinder';

import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { FlagField } from './FlagField';
import { MomentField } from './MomentField';
import { NumberField } from './NumberField';
import { PhoneField } from './PhoneField';
import { TagsField } from './TagsField';
import { TextField, type TextFieldProps } from './TextField';
import { WeightField } from './WeightField';

export interface RecordFieldProps<K extends Kind> extends Omit<Partial<TextFieldProps>, 'name'> {
  name: FieldName<K>;
  /** Offers what the family has typed here before, ahead of any `suggestions`. */
  remember?: boolean;
  timeZone?: string;
}

/** The input for each field of one kind, with the label, type and choices that the registry gives it. */
export function fieldsOf<K extends Kind>(kind: K): (props: RecordFieldProps<K>) => ReactElement {
  return function RecordField({ name, remember = false, timeZone, suggestions = [], ...overrides }) {
    const { type, optional, choices = [] }: Field = definitionOf(kind).fields[name];
    const { data: recent } = useQuery(recentQuery(remember ? kind : null));
    const typed = useMemo(() => typedBefore(recent ?? [], name), [recent, name]);
    const offered = [...typed, ...suggestions.filter((one) => !typed.some((each) => fold(each) === fold(one)))];
    const props = { name, label: fieldLabel(kind, name), optional, ...overrides };

    switch (type) {
      case 'date':
        return <DateField {...props} />;
      case 'instant':
        return <MomentField {...props} timeZone={timeZone} />;
      case 'choice':
        return (
          <ChoiceField
            {...props}
            optional={false}
            choices={choices.map((value) => ({ value, label: choiceLabel(value) }))}
          />
        );
      case 'flag':
        return <FlagField {...props} />;
      case 'number':
        return <NumberField {...props} />;
      case 'weight':
        return <WeightField {...props} />;
      case 'phone':
        return <PhoneField {...props} />;
      case 'tags':
        return <TagsField {...props} suggestions={offered} />;
      default:
        // A keyboard that corrects a drug's name into another word would rewrite the record.
        return (
          <TextField
            multiline={type === 'paragraph'}
            autoCorrect={false}
            autoComplete="off"
            suggestions={offered}
            {...props}
          />
        );
    }
  };
}
