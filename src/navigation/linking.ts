import type {LinkingOptions} from '@react-navigation/native';
import type {StackRouteParams} from '@shared/types';

export const LINK_PREFIX = 'baton://';

export const LINKING: LinkingOptions<StackRouteParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // A link that launches the app opens its screen over the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Conversations: 'conversations',
          Calendar: 'calendar',
          Results: 'results',
        },
      },
      Conversation: 'conversations/:conversationId',
      BookingDetail: 'bookings/:bookingId',
      Settings: 'settings',
    },
  },
};
