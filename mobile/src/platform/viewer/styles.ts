import type { CSSProperties } from 'react';

import { colors, radius, space, TAP_SIZE } from '@/constants/theme';

export const CONTROLS_HEIGHT = TAP_SIZE + space.md;

export const styles = {
  viewer: { position: 'absolute', inset: 0, font: '700 15px Nunito, system-ui, sans-serif', color: colors.body },
  waiting: { margin: space.section, textAlign: 'center' },
  // A scroll bar that came and went would change the width that decides whether it is needed.
  scroller: {
    height: '100%',
    overflowX: 'auto',
    overflowY: 'scroll',
    overflowAnchor: 'none',
    touchAction: 'pan-x pan-y',
  },
  preview: { height: '100%', overflow: 'hidden' },
  page: { position: 'absolute', background: colors.card, boxShadow: `0 0 0 1px ${colors.hairline}` },
  canvas: { display: 'block', width: '100%', height: '100%' },
  forScreenReaders: { position: 'absolute', inset: 0, margin: 0, overflow: 'hidden', opacity: 0, userSelect: 'none' },
  controls: {
    position: 'absolute',
    right: space.lg,
    bottom: space.sm,
    display: 'flex',
    alignItems: 'center',
    borderRadius: radius.pill,
    border: `1px solid ${colors.hairline}`,
    background: colors.card,
  },
  position: { padding: `0 ${space.xs}px 0 ${space.lg}px`, fontVariantNumeric: 'tabular-nums' },
  button: {
    display: 'grid',
    placeItems: 'center',
    width: TAP_SIZE,
    height: TAP_SIZE,
    border: 0,
    borderRadius: radius.pill,
    background: 'none',
    cursor: 'pointer',
  },
  icon: {
    width: 20,
    fill: 'none',
    stroke: colors.action,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  },
} as const satisfies Record<string, CSSProperties>;
