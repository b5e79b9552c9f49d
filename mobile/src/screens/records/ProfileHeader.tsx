import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/Header';
import { useRecord } from '@/hooks/useBinder';

import { SyncBadge } from '../sync/SyncBadge';

interface ProfileHeaderProps {
  profileId: string;
  title: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The header of every screen inside a binder. It names the child, so that siblings are not mixed up. */
export function ProfileHeader({ profileId, title, children }: ProfileHeaderProps): ReactElement {
  const { data: profile } = useRecord('profile', profileId);
  return (
    <Header title={title} subtitle={profile?.data.name}>
      <SyncBadge />
      {children}
    </Header>
  );
}
