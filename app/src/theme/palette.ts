import type { Utility } from '@meters/core';

export interface Palette {
  scheme: 'light' | 'dark';
  background: string;
  surface: string;
  foreground: string;
  muted: string;
  default: string;
  separator: string;
  /** A fill under white text. For blue text or icons, use `link`. */
  accent: string;
  link: string;
  danger: string;
  dangerText: string;
  warningText: string;
  successText: string;
  utility: Record<Utility, string>;
}

export const ON_ACCENT = '#ffffff';

/** Hex, since icons and charts cannot draw CSS colour functions. */
export const PALETTES: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    background: '#f4f4f5',
    surface: '#ffffff',
    foreground: '#18181b',
    muted: '#5f5f69',
    default: '#e7e7ea',
    separator: '#e4e4e7',
    accent: '#0067d8',
    link: '#005bc0',
    danger: '#c4262e',
    dangerText: '#b42028',
    warningText: '#874d00',
    successText: '#146c36',
    utility: {
      electricity: '#c27c00',
      'cold-water': '#0b86c9',
      'hot-water': '#dc3d5e',
      gas: '#7c5ce6',
      heating: '#e0591b',
      other: '#12917f',
    },
  },
  dark: {
    scheme: 'dark',
    background: '#060607',
    surface: '#18181b',
    foreground: '#fcfcfc',
    muted: '#a6a6b0',
    default: '#2a2a2e',
    separator: '#3a3a40',
    accent: '#0a6fe0',
    link: '#62adff',
    danger: '#cf3038',
    dangerText: '#ff8a8a',
    warningText: '#f5b84f',
    successText: '#5bd48a',
    utility: {
      electricity: '#f7bd3b',
      'cold-water': '#45b8f5',
      'hot-water': '#fb7390',
      gas: '#a892ff',
      heating: '#ff8c50',
      other: '#3ccfb8',
    },
  },
};
