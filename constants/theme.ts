export const colors = {
  transparent: 'transparent',
  white: '#ffffff',
  navy: '#0a1c63',
  hero: '#1d4ed8',
  bell: '#fbbf24',
  sheet: '#f8fafc',
  card: '#ffffff',
  line: { DEFAULT: '#e2e8f0', strong: '#cbd5e1' },
  ink: { DEFAULT: '#0f172a', secondary: '#475569', muted: '#64748b' },
  on: { navy: '#bfdbfe', hero: '#eff6ff' },
  action: { DEFAULT: '#2563eb', strong: '#1d4ed8', tint: '#dbeafe', line: '#93c5fd' },
  tab: { DEFAULT: '#5b21b6', tint: '#ede9fe' },
  info: { DEFAULT: '#1d4ed8', tint: '#eff6ff', line: '#bfdbfe' },
  success: { DEFAULT: '#15803d', tint: '#f0fdf4', line: '#bbf7d0' },
  warning: { DEFAULT: '#c2410c', tint: '#fff7ed', line: '#fed7aa' },
  danger: { DEFAULT: '#b91c1c', tint: '#fef2f2', line: '#fecaca' },
  neutral: { DEFAULT: '#475569', tint: '#f1f5f9', line: '#cbd5e1' },
} as const;

/** The colours that words and icons may take. */
export const toneColors = {
  default: colors.ink.DEFAULT,
  secondary: colors.ink.secondary,
  muted: colors.ink.muted,
  action: colors.action.DEFAULT,
  inverse: colors.white,
  onNavy: colors.on.navy,
  onHero: colors.on.hero,
  bell: colors.bell,
  tab: colors.tab.DEFAULT,
  info: colors.info.DEFAULT,
  success: colors.success.DEFAULT,
  warning: colors.warning.DEFAULT,
  danger: colors.danger.DEFAULT,
  neutral: colors.neutral.DEFAULT,
} as const;

export type Tone = keyof typeof toneColors;
export type StatusTone = Extract<Tone, 'info' | 'success' | 'warning' | 'danger' | 'neutral'>;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  display: { size: 28, lineHeight: 34 },
  title: { size: 22, lineHeight: 28 },
  headline: { size: 19, lineHeight: 25 },
  heading: { size: 16, lineHeight: 22 },
  body: { size: 15, lineHeight: 21 },
  label: { size: 13, lineHeight: 18 },
  caption: { size: 12, lineHeight: 17 },
  micro: { size: 11, lineHeight: 15 },
} as const;

export const spacing = { gutter: 14, desktop: 24, touch: 44 } as const;

export const radii = { field: 12, button: 14, card: 16, hero: 18, bar: 22, sheet: 24 } as const;

export const maxWidths = { dialog: 460, column: 680 } as const;

export const shadows = { floating: '0 6px 20px rgba(15, 23, 42, 0.16)' } as const;

export const wideBreakpoint = 1024;
