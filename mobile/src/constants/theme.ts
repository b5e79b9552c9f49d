export const colors = {
  action: '#006e94',
  actionPressed: '#005480',
  tint: '#daf3fe',
  page: '#edf7fb',
  card: '#ffffff',
  hairline: '#d9e3e7',
  /** The edge of a box that takes typing: 3 to 1 against a card. */
  fieldEdge: '#7d949e',
  title: '#0f222a',
  body: '#233036',
  muted: '#4f6b77',
  onAction: '#ffffff',
  /** Red means an emergency or a severe allergy, and nothing else. */
  emergency: '#b3261e',
  emergencyPressed: '#8c1d18',
  emergencyGround: '#fdecea',
  attention: '#5c3d0a',
  attentionGround: '#fff3dd',
  scrim: 'rgba(15, 34, 42, 0.5)',
} as const;

export type Color = keyof typeof colors;

export type Tone = 'info' | 'quiet' | 'attention' | 'emergency';

export const tones: Record<Tone, { ink: Color; ground: string }> = {
  info: { ink: 'actionPressed', ground: colors.tint },
  quiet: { ink: 'muted', ground: colors.page },
  attention: { ink: 'attention', ground: colors.attentionGround },
  emergency: { ink: 'emergency', ground: colors.emergencyGround },
};

export const avatarColors = ['#006e94', '#2f7a5b', '#6a4fa3', '#3d5aa9', '#7a5c1e', '#1f6f78'] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const radius = { small: 10, field: 14, card: 18, pill: 999 } as const;

export const TAP_SIZE = 44;

/** How far the titles of the header and tab bars follow large text. Beyond it they would crowd out the page. */
export const BAR_TEXT_GROWTH = 1.3;

/** Keeps content readable on a wide screen. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export type FontWeight = '400' | '600' | '700' | '800' | '900';

export const textVariants = {
  pageTitle: { fontSize: 27, lineHeight: 34, weight: '900', color: 'action' },
  heading: { fontSize: 23, lineHeight: 29, weight: '900', color: 'title' },
  largeTitle: { fontSize: 20, lineHeight: 26, weight: '800', color: 'title' },
  title: { fontSize: 17, lineHeight: 23, weight: '700', color: 'title' },
  reading: { fontSize: 17, lineHeight: 26, weight: '400', color: 'body' },
  body: { fontSize: 16, lineHeight: 22, weight: '400', color: 'body' },
  label: { fontSize: 15, lineHeight: 20, weight: '700', color: 'title' },
  detail: { fontSize: 15, lineHeight: 20, weight: '400', color: 'muted' },
  caption: { fontSize: 13, lineHeight: 18, weight: '600', color: 'muted' },
  section: { fontSize: 12, lineHeight: 16, weight: '800', color: 'muted' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight; color: Color }>;

export type TextVariant = keyof typeof textVariants;
