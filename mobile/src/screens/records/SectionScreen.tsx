import { createElement, type ReactElement } from 'react';

import { viewsOf } from '@/navigation/areas';
import type { ScreenProps } from '@/navigation/types';

import { MissingRecord } from './MissingRecord';

export function SectionScreen({ route }: ScreenProps<'Section'>): ReactElement {
  const { profileId, kind } = route.params;
  const { section } = viewsOf(kind);
  return section ? createElement(section(), { profileId }) : <MissingRecord kind="profile" />;
}
