import { useUniwind } from 'uniwind';
import { PALETTES, type Palette } from './palette';

/** Follows the theme that the style sheet has, so that icons and their backgrounds can never disagree. */
export const usePalette = (): Palette => PALETTES[useUniwind().theme];
