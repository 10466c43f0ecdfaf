import type { IconColor } from '../domain/medication/forms';
import type { ColorScheme } from './colors';

export interface MedicationPalette {
  base: string;
  /** Edges, score lines and caps. */
  shade: string;
  /** The second color of a two-tone shape. */
  light: string;
  tile: Record<ColorScheme, string>;
}

export const MEDICATION_PALETTES: Record<IconColor, MedicationPalette> = {
  white: { base: '#FFFFFF', shade: '#8FA1B8', light: '#E9EFF7', tile: { light: '#CEDAEA', dark: '#334357' } },
  yellow: { base: '#F6C433', shade: '#CF9710', light: '#FFFDF5', tile: { light: '#FCEFC4', dark: '#4A4220' } },
  orange: { base: '#F7A552', shade: '#D47A22', light: '#FFFAF3', tile: { light: '#FDE8D0', dark: '#4D3B26' } },
  coral: { base: '#F6A099', shade: '#D66F68', light: '#FFF9F8', tile: { light: '#FDE5E2', dark: '#4E3836' } },
  red: { base: '#E75A50', shade: '#B3352E', light: '#FFF9F8', tile: { light: '#FADCD9', dark: '#4D2C29' } },
  pink: { base: '#EF82B0', shade: '#C9528A', light: '#FFF9FC', tile: { light: '#FBE0EC', dark: '#4B3140' } },
  purple: { base: '#A288E8', shade: '#7458C2', light: '#FCFAFF', tile: { light: '#E9E2FA', dark: '#393455' } },
  blue: { base: '#4FB2E0', shade: '#2583B3', light: '#F8FCFF', tile: { light: '#D5EDF8', dark: '#22424F' } },
  green: { base: '#5CC293', shade: '#2E9165', light: '#F8FEFB', tile: { light: '#D8F1E4', dark: '#234537' } },
};
