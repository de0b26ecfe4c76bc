import {screen} from '@testing-library/react-native';

import {openLink} from '../../support';
import {TOKENS} from '../../support/fixtures/account';
import {buildBookingDetail} from '../../support/fixtures/booking';
import {pressButton} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {submitSignInForm} from '../../support/submitSignInForm';
import {createBookingApi} from './bookingScreens';

const BOOKING_LINK = 'baton://bookings/booking-1';

function createLinkApi() {
  return createBookingApi()
    .respond('POST /auth/login', TOKENS)
    .respond('GET /bookings/booking-1', buildBookingDetail());
}

it('opens Booking detail from a cold start', async () => {
  await renderApp({api: createLinkApi(), initialUrl: BOOKING_LINK});

  expect(await screen.findByText('11:00 – 11:45')).toBeOnTheScreen();
});

it('goes back to the tabs after a cold start', async () => {
  await renderApp({api: createLinkApi(), initialUrl: BOOKING_LINK});

  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Calendar'})).toBeOnTheScreen();
});

it('opens Booking detail while the app is running', async () => {
  await renderApp({api: createLinkApi()});

  await openLink(BOOKING_LINK);

  expect(await screen.findByText('11:00 – 11:45')).toBeOnTheScreen();
});

it('opens Booking detail after sign-in', async () => {
  await renderApp({
    api: createLinkApi(),
    initialUrl: BOOKING_LINK,
    isSignedIn: false,
  });

  await submitSignInForm();

  expect(await screen.findByText('11:00 – 11:45')).toBeOnTheScreen();
});

it('closes the Cancel sheet when a link opens another booking', async () => {
  const api = createLinkApi().respond(
    'GET /bookings/booking-2',
    buildBookingDetail({id: 'booking-2', service: 'Whitening'}),
  );
  await renderApp({api, initialUrl: BOOKING_LINK});
  await pressButton('Cancel');

  await openLink('baton://bookings/booking-2');

  expect(await screen.findByText('Whitening')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this booking?')).toBeNull();
});
