import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import {useEffect, type ComponentType, type ReactElement} from 'react';
import {subscribeToDeviceState} from '@core/connectivity/subscribeToDeviceState';
import {selectIsSignedIn} from '@core/session';
import {useAppSelector} from '@shared/hooks';
import type {StackRouteParams, StackScreenProps} from '@shared/types';
import {AppProviders} from '../../AppProviders';
import {createAppStore} from '../../store';
import {
  createTestEnvironment,
  type EnvironmentOptions,
} from './testEnvironment';

const Stack = createNativeStackNavigator();

const ROUTE_NAMES = [
  'Tabs',
  'Conversation',
  'PhotoViewer',
  'VideoPlayer',
  'Client',
  'ClientSearch',
  'NewBooking',
  'BookingDetail',
  'Analyst',
  'Settings',
  'SavedReplies',
];

function BlankScreen() {
  return null;
}

async function renderRoute(
  route: {name: string; params?: object},
  Screen: ComponentType,
  options?: EnvironmentOptions,
) {
  const environment = createTestEnvironment(options);
  const {dependencies} = environment;
  const store = createAppStore(dependencies);
  const navigation = createNavigationContainerRef<ParamListBase>();
  await environment.seedSession(store);

  function TestNavigator() {
    const isSignedIn = useAppSelector(selectIsSignedIn);
    useEffect(
      () => subscribeToDeviceState(store.dispatch, dependencies.apiUrl),
      [],
    );

    return (
      isSignedIn && (
        <NavigationContainer
          ref={navigation}
          initialState={{routes: [{name: 'Tabs'}, route]}}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {[...new Set([...ROUTE_NAMES, route.name])].map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={name === route.name ? Screen : BlankScreen}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      )
    );
  }

  await renderAsync(
    <AppProviders dependencies={dependencies} store={store}>
      <TestNavigator />
    </AppProviders>,
  );
  return {...environment, store, navigation};
}

/**
 * Renders `element` signed in, with a real store, on a route pushed over the tabs.
 * Other routes are blank: assert on `navigation.getCurrentRoute()`.
 */
export function renderWithProviders(
  element: ReactElement,
  options?: EnvironmentOptions,
) {
  return renderRoute(
    {name: 'Subject'},
    function Subject() {
      return element;
    },
    options,
  );
}

/** Like `renderWithProviders`, for a screen that reads its route's `params`. */
export function renderScreen<Name extends keyof StackRouteParams>(
  name: Name,
  Screen: ComponentType<StackScreenProps<Name>>,
  params: StackRouteParams[Name],
  options?: EnvironmentOptions,
) {
  return renderRoute({name, params}, Screen as ComponentType, options);
}
