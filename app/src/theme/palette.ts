import type { Utility } from '@meters/core';

/** The variable of global.css behind each colour of the palette. */
export const COLOR_VARIABLES = {
  background: '--background',
  surface: '--surface',
  foreground: '--foreground',
  muted: '--muted',
  default: '--default',
  separator: '--separator',
  /** A fill under white text. For blue text or icons, use `link`. */
  accent: '--accent',
  link: '--link',
  danger: '--danger',
  dangerText: '--danger-text',
  warningText: '--warning-text',
  successText: '--success-text',
};

export const UTILITY_VARIABLES: Record<Utility, string> = {
  electricity: '--electricity',
  'cold-water': '--cold-water',
  'hot-water': '--hot-water',
  gas: '--gas',
  heating: '--heating',
  other: '--other-utility',
};

/** The theme's colours in hex, for what takes no class name: icons, charts and navigation. */
export interface Palette extends Record<keyof typeof COLOR_VARIABLES, string> {
  scheme: 'light' | 'dark';
  utility: Record<Utility, string>;
}

export const ON_ACCENT = '#ffffff';
