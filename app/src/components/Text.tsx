import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const TONES = {
  normal: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger-text',
  warning: 'text-warning-text',
  success: 'text-success-text',
};
export type Tone = keyof typeof TONES;

type StyledTextProps = TextProps & { tone?: Tone };

function textStyle(classes: string, defaults: StyledTextProps = {}): (props: StyledTextProps) => ReactElement {
  return function StyledText({ className, tone = defaults.tone ?? 'normal', ...props }) {
    return <Text {...defaults} {...props} className={cn('tabular-nums', classes, TONES[tone], className)} />;
  };
}

/** A screen's name. */
export const Title = textStyle('text-3xl font-bold tracking-tight', { role: 'heading', maxFontSizeMultiplier: 1.4 });
/** A card's or a sheet's name. */
export const Heading = textStyle('text-lg font-semibold', { role: 'heading' });
export const Figure = textStyle('text-3xl font-bold tracking-tight', { maxFontSizeMultiplier: 1.4 });
export const Body = textStyle('text-base');
export const Strong = textStyle('text-base font-semibold');
export const Muted = textStyle('text-sm', { tone: 'muted' });
/** The small capitals under a figure or a tile's icon. */
export const Caption = textStyle('text-xs font-semibold uppercase tracking-wide', { tone: 'muted' });
