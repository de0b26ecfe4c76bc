import {NavigationContainer} from '@react-navigation/native';
import {selectIsSignedIn} from '@core/session';
import {AccountLoadingScreen, useSessionRevocation} from '@features/auth';
import {selectQueuedFileNames} from '@features/conversations';
import {useStoredFileCleanup} from '@features/media';
import {useNotificationCleanup} from '@features/notifications';
import {useWidgetCleanup} from '@features/widget';
import {selectAccount, useAppSelector} from '@shared/hooks';
import {LINKING} from './linking';
import {SessionEffects} from './SessionEffects';
import {StackNavigator} from './StackNavigator';
import {useNavigationTheme} from './useNavigationTheme';

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasAccount = useAppSelector(state => Boolean(selectAccount(state)));
  useNotificationCleanup();
  useSessionRevocation();
  useStoredFileCleanup(selectQueuedFileNames);
  useWidgetCleanup();

  if (isSignedIn && !hasAccount) {
    return <AccountLoadingScreen />;
  }
  return (
    <NavigationContainer
      theme={theme}
      linking={{...LINKING, enabled: isSignedIn}}>
      <StackNavigator isSignedIn={isSignedIn} />
      {isSignedIn && <SessionEffects />}
    </NavigationContainer>
  );
}
