import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

/** What every field takes. Fields find their value by name in the form around them. */
export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string;
  /** How the typed text was understood. */
  echo?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, optional, error, echo, children }: FieldFrameProps): ReactElement {
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {optional && <Text variant="caption">{`  ${t('common.form.optional')}`}</Text>}
      </Text>
      {!!hint && <Text variant="caption">{hint}</Text>}
      {children}
      {!!echo && (
        <Text variant="caption" color="actionPressed" aria-live="polite">
          {echo}
        </Text>
      )}
      {!!error && (
        <Inline gap="xs" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="attention" />
          <Stack grow>
            <Text variant="label" color="attention">
              {error}
            </Text>
          </Stack>
        </Inline>
      )}
    </Stack>
  );
}
