import {addDays, format} from 'date-fns';
import {randomUUID} from 'node:crypto';
import type {Professional} from '@core/api/generatedApi';
import {getButton} from './support/controls';
import {expect, test} from './support/fixtures';
import {
  CLIENT_MESSAGE,
  escalateConversation,
  getNotification,
} from './support/notifications';

test('acceptance 2: an escalation is listed and notified within 5 s', async ({
  page,
  business,
  signIn,
}) => {
  await signIn(business.staff);
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);

  await escalateConversation(business, id);
  await Promise.all([
    expect(getNotification(page)).toContainText('Marina Costa is waiting', {
      timeout: 5_000,
    }),
    expect(page.getByRole('region', {name: 'Waiting for team'})).toContainText(
      'Marina Costa',
      {timeout: 5_000},
    ),
  ]);
  await getNotification(page).click();

  await expect(page).toHaveURL(`/conversations/${id}`);
  await expect(getButton(page, 'Take over')).toBeVisible();
});

test('a take-over by a colleague withdraws the notification', async ({
  page,
  business,
  signIn,
}) => {
  await page.clock.install();
  await signIn(business.staff);
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  await expect(getButton(page, 'New leads: 1')).toBeVisible();
  // With the clock paused, the banner's own timeout cannot hide it.
  await page.clock.pauseAt(Date.now() + 2_000);
  await escalateConversation(business, id);
  await expect(getNotification(page)).toBeVisible();

  await business.ownerApi.post(`/conversations/${id}/take-over`);

  await expect(getNotification(page)).toBeHidden();
});

test('an agent booking notifies, and a tap opens the booking', async ({
  page,
  business,
  signIn,
}) => {
  await signIn(business.staff);
  const {id} = await business.receiveWhatsAppMessage(CLIENT_MESSAGE);
  const {items} = await business.ownerApi.get<{items: Professional[]}>(
    '/professionals',
  );

  const booking = await business.agentApi.post<{id: string}>(
    `/agent/conversations/${id}/bookings`,
    {
      idempotencyKey: randomUUID(),
      professionalId: items[0].id,
      date: format(addDays(new Date(), 2), 'yyyy-MM-dd'),
      startTime: '10:00',
      durationMinutes: 30,
    },
  );
  await expect(getNotification(page)).toContainText('The agent booked a visit');
  await getNotification(page).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await expect(getButton(page, 'Reschedule')).toBeVisible();
});
