import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, toneColors, type Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

type Weight = keyof typeof fonts;
type Look = { className: string; weight: Weight; tone?: Tone; headingLevel?: number };

const variants = {
  display: { className: 'text-display', weight: 'bold' },
  title: { className: 'text-title', weight: 'bold', headingLevel: 1 },
  headline: { className: 'text-headline', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'semibold', headingLevel: 2 },
  field: { className: 'text-heading', weight: 'regular' },
  strong: { className: 'text-body', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-label', weight: 'regular', tone: 'secondary' },
  caption: { className: 'text-caption', weight: 'regular', tone: 'muted' },
  overline: {
    className: 'text-micro uppercase tracking-[0.6px]',
    weight: 'semibold',
    tone: 'muted',
  },
  micro: { className: 'text-micro', weight: 'medium', tone: 'muted' },
} satisfies Record<string, Look>;

type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: Weight;
  headingLevel?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone,
  weight,
  headingLevel,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const look: Look = variants[variant];
  const level = headingLevel ?? look.headingLevel;
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      className={classNames('max-w-full', look.className, className)}
      style={[
        {
          fontFamily: fonts[weight ?? look.weight],
          color: toneColors[tone ?? look.tone ?? 'default'],
        },
        style,
      ]}
      {...props}
    />
  );
}
