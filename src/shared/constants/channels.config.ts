import {CHANNEL_COLORS} from './palette.config';

/** Brand names are not translated. */
export const CHANNEL_PRESENTATION = {
  whatsapp: {
    name: 'WhatsApp',
    icon: 'whatsapp',
    color: CHANNEL_COLORS.whatsapp,
  },
  instagram: {
    name: 'Instagram',
    icon: 'instagram',
    color: CHANNEL_COLORS.instagram,
  },
  messenger: {
    name: 'Messenger',
    icon: 'facebook-messenger',
    color: CHANNEL_COLORS.messenger,
  },
} as const;

export type ChannelName = keyof typeof CHANNEL_PRESENTATION;
