import { isRefusal, type RefusalCode } from '@care-binder/core/api';
import type { Problems } from '@care-binder/core/records';
import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type * as z from 'zod/mini';

import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { FormBoxes } from '@/components/useNextBox';
import { resolverOf } from '@/forms/resolver';

interface RequestFormProps<Values extends FieldValues> {
  defaults: Values;
  check: (values: Values) => Problems | undefined;
  /** Rejects with a message fit to show. */
  onSubmit: (values: Values) => Promise<unknown>;
  submitLabel: string;
  meaning?: ButtonProps['meaning'];
  /** The field that each of these refusals is about. */
  blame?: Partial<Record<RefusalCode, Path<Values>>>;
  children: ReactNode;
}

/** Lets a field's Enter key send its form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** A form that goes to the server instead of into the binder. A failure leaves everything typed in place. */
export function RequestForm<Values extends FieldValues>(props: RequestFormProps<Values>): ReactElement {
  const { defaults, check, onSubmit, submitLabel, meaning, blame, children } = props;
  const form = useForm<Values>({ defaultValues: defaults as DefaultValues<Values>, resolver: resolverOf(check) });
  const [failure, setFailure] = useState<string>();
  const isSending = useRef(false);
  const [boxes] = useState(() => new Set<TextInput>());

  async function send(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const { message } = error as Error;
      const field = isRefusal(error) && blame?.[error.code as RefusalCode];
      if (field) form.setError(field, { message }, { shouldFocus: true });
      else setFailure(message);
    }
  }

  async function submit(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setFailure(undefined);
    await form.handleSubmit(send)();
    isSending.current = false;
  }

  return (
    <FormProvider {...form}>
      <SubmitContext value={submit}>
        <Stack gap="lg">
          <FormBoxes value={boxes}>{children}</FormBoxes>
          {!!failure && <Notice announce text={failure} />}
          <Button label={submitLabel} meaning={meaning} busy={form.formState.isSubmitting} onPress={submit} />
        </Stack>
      </SubmitContext>
    </FormProvider>
  );
}

/** Checks a form with the schema that the server checks its request with. */
export function checkWith(schema: z.ZodMiniType): (values: FieldValues) => Problems {
  return (values) => {
    const problems: Problems = {};
    for (const { path, message } of schema.safeParse(values).error?.issues ?? []) problems[String(path[0])] ??= message;
    return problems;
  };
}
