import {PALETTE} from './palette.config';
import type {ColorName, Tone, ToneColors} from './palette.config';

export type ColorScheme = 'light' | 'dark';

export type AppearancePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  avatarTints: ToneColors[];
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {scheme: 'light', ...PALETTE.light},
  dark: {scheme: 'dark', ...PALETTE.dark},
};
