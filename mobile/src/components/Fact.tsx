import type { ReactElement } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

/** A value under its label. It wraps and is never cut. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text variant="reading" selectable>
        {value}
      </Text>
    </Stack>
  );
}
