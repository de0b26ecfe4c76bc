export interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

/**
 * `info`: human handler, scheduled. `agent`: AI. `warning`: waiting.
 * `success`: attended, improvement. `danger`: error, no-show, long wait.
 * `neutral`: closed, cancelled.
 */
export type Tone =
  'info' | 'agent' | 'warning' | 'success' | 'danger' | 'neutral';

const SCHEME_INDEPENDENT_COLORS = {
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#EFF6FF',
  onPrimaryTrack: 'rgba(255, 255, 255, 0.35)',
  onPrimaryFill: '#1D4ED8',
  destructive: '#DC2626',
  currentTime: '#EF4444',
  switchOn: '#10B981',
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  link: '#2563EB',
  page: '#F3F4F6',
  card: '#FFFFFF',
  inputFill: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#C7CDD6',
  text: '#111827',
  textSecondary: '#5B6472',
  error: '#B91C1C',
  agentBubble: '#E9E2FD',
  chartBar: '#BFD4FE',
  banner: '#1F2937',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  shimmerBase: '#E5E7EB',
  shimmerHighlight: '#F5F6F8',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...SCHEME_INDEPENDENT_COLORS,
  link: '#7DB0FF',
  page: '#0B1120',
  card: '#162032',
  inputFill: '#202C41',
  border: '#263247',
  borderStrong: '#475569',
  text: '#F3F4F6',
  textSecondary: '#9CA8BA',
  error: '#FCA5A5',
  agentBubble: '#2A2150',
  chartBar: '#27447F',
  banner: '#334155',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shimmerBase: '#202C41',
  shimmerHighlight: '#2E3C56',
};

const LIGHT_TONES: Record<Tone, ToneColors> = {
  info: {foreground: '#1D4ED8', background: '#EFF6FF', border: '#C3D6FB'},
  agent: {foreground: '#6D28D9', background: '#F1ECFE', border: '#D8C9F8'},
  warning: {foreground: '#B45309', background: '#FFF7E6', border: '#F1D9B0'},
  success: {foreground: '#047857', background: '#E7F8F1', border: '#B7E0D1'},
  danger: {foreground: '#B91C1C', background: '#FEF2F2', border: '#F1C5C5'},
  neutral: {foreground: '#4B5563', background: '#EEF0F3', border: '#D1D5DB'},
};

const DARK_TONES: Record<Tone, ToneColors> = {
  info: {foreground: '#93C5FD', background: '#172B4F', border: '#2F4A76'},
  agent: {foreground: '#C4B5FD', background: '#2A2150', border: '#483D78'},
  warning: {foreground: '#FCD34D', background: '#3A2C10', border: '#614D1C'},
  success: {foreground: '#6EE7B7', background: '#0F3329', border: '#225846'},
  danger: {foreground: '#FCA5A5', background: '#3F1A1E', border: '#66363A'},
  neutral: {foreground: '#CBD5E1', background: '#263247', border: '#435067'},
};

const LIGHT_AVATAR_TINTS: ToneColors[] = [
  LIGHT_TONES.info,
  {foreground: '#0E7490', background: '#E2F6FA', border: '#B4DDE7'},
  LIGHT_TONES.warning,
  {foreground: '#BE185D', background: '#FDECF4', border: '#F3C3D8'},
  LIGHT_TONES.success,
  LIGHT_TONES.agent,
];

const DARK_AVATAR_TINTS: ToneColors[] = [
  DARK_TONES.info,
  {foreground: '#67E8F9', background: '#10333D', border: '#215763'},
  DARK_TONES.warning,
  {foreground: '#F9A8D4', background: '#41182F', border: '#66354F'},
  DARK_TONES.success,
  DARK_TONES.agent,
];

export const PALETTE = {
  light: {
    colors: LIGHT_COLORS,
    tones: LIGHT_TONES,
    avatarTints: LIGHT_AVATAR_TINTS,
  },
  dark: {
    colors: DARK_COLORS,
    tones: DARK_TONES,
    avatarTints: DARK_AVATAR_TINTS,
  },
};

export const CHANNEL_COLORS = {
  whatsapp: '#1FAF54',
  instagram: '#D62976',
  messenger: '#0A7CFF',
};

export const GRADIENTS = {
  hero: ['#1D4ED8', '#2563EB', '#0277B8'],
  logo: ['#1D4ED8', '#0EA5E9'],
  logoBaton: ['#2563EB', '#9333EA'],
};
