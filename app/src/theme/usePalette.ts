import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
