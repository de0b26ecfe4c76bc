import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AnalystScreen} from '@features/analyst';
import {ForgotPasswordScreen, SignInScreen} from '@features/auth';
import {BookingDetailScreen, NewBookingScreen} from '@features/bookings';
import {ClientScreen, ClientSearchScreen} from '@features/clients';
import {
  AttachmentPreviewScreen,
  ConversationScreen,
} from '@features/conversations';
import {PhotoViewerScreen, VideoPlayerScreen} from '@features/media';
import {SavedRepliesScreen} from '@features/savedReplies';
import {AccountSettingsScreen} from '@features/settings';
import type {StackRouteParams} from '@shared/types';
import {TabNavigator} from './TabNavigator';
import {usePendingLink} from './usePendingLink';

const Stack = createNativeStackNavigator<StackRouteParams>();

interface StackNavigatorProps {
  isSignedIn: boolean;
}

export function StackNavigator({isSignedIn}: StackNavigatorProps) {
  usePendingLink(isSignedIn);

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Group screenOptions={{animation: 'fade'}}>
            <Stack.Screen
              name="AttachmentPreview"
              component={AttachmentPreviewScreen}
            />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
          </Stack.Group>
          <Stack.Screen name="Client" component={ClientScreen} />
          <Stack.Screen name="ClientSearch" component={ClientSearchScreen} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen
            name="NewBooking"
            component={NewBookingScreen}
            // Not a native modal: iOS would show any screen opened over it as a sheet, and hide toasts.
            options={{animation: 'slide_from_bottom', gestureEnabled: false}}
          />
          <Stack.Screen name="Settings" component={AccountSettingsScreen} />
          <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
          <Stack.Screen name="Analyst" component={AnalystScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
