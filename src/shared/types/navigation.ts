import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ConversationFilter} from '@core/api/generatedApi';
import type {PickedMedia} from '@core/mediaPicker/MediaPicker';

export type TabRouteParams = {
  Today: undefined;
  Conversations: {filter?: ConversationFilter} | undefined;
  Calendar:
    {date: string; startTime?: string; professionalId?: string} | undefined;
  Results: undefined;
};

export type MediaViewerParams = {
  uri: string;
  sentAt: string;
  width?: number | null;
  height?: number | null;
  /** The URI is Instagram's, and fails once it has expired. */
  isExternal?: boolean;
};

export type StackRouteParams = {
  SignIn: undefined;
  ForgotPassword: {email?: string} | undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  Conversation: {conversationId: string};
  AttachmentPreview: {conversationId: string; media: PickedMedia};
  PhotoViewer: MediaViewerParams;
  VideoPlayer: MediaViewerParams;
  Client: {clientId: string};
  ClientSearch: undefined;
  NewBooking: {
    date?: string;
    startTime?: string;
    professionalId?: string;
    clientId?: string;
    conversationId?: string;
  };
  BookingDetail: {bookingId: string; isNoticeExpanded?: boolean};
  Analyst: undefined;
  Settings: undefined;
  SavedReplies: undefined;
};

export type StackScreenProps<Name extends keyof StackRouteParams> =
  NativeStackScreenProps<StackRouteParams, Name>;

export type TabScreenProps<Name extends keyof TabRouteParams> =
  CompositeScreenProps<
    BottomTabScreenProps<TabRouteParams, Name>,
    StackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRouteParams {}
  }
}
