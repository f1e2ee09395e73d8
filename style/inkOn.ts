import tinycolor from 'tinycolor2';
import { colors } from './theme';

/** White where it stands out on the colour by the 3:1 that icons need, else dark. */
export function inkOn(color: string): string {
  return tinycolor.readability(color, colors.white) >= 3 ? colors.white : colors.text;
}

export function withOpacity(color: string, opacity: number): string {
  return tinycolor(color).setAlpha(opacity).toRgbString();
}
