import { useTheme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palettes';

export function usePalette(): Palette {
  return useTheme().dark ? DARK : LIGHT;
}
