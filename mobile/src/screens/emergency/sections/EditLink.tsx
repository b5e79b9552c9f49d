import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { useSession } from '@/stores/session';

import { Line } from './Panel';

/** A way to the binder's forms, which need a session. */
export function EditLink(button: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactElement | null {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  if (!isSignedIn) return null;
  return (
    <Line>
      <Button meaning="link" {...button} />
    </Line>
  );
}
