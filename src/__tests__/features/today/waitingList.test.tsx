import {fireEvent, screen} from '@testing-library/react-native';
import {THEMES} from '@shared/constants';
import {advanceTime} from '../../support';
import {getInstant} from '../../support/fixtures/conversation';
import {
  buildToday,
  buildWaitingConversation,
} from '../../support/fixtures/today';
import {renderToday} from './renderToday';

const MARINA = buildWaitingConversation('Marina', 14);

function getClientNames() {
  return screen
    .queryAllByText(/^(Marina|Diego)$/)
    .map(text => text.props.children);
}

it('says when nobody is waiting', async () => {
  await renderToday();

  expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen();
});

it('opens the conversation of a row', async () => {
  const {navigation} = await renderToday({waitingConversations: [MARINA]});

  fireEvent.press(screen.getByText('Asks about a refund'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: {conversationId: MARINA.id},
  });
});

it('marks the wait as overdue when it reaches 15 minutes', async () => {
  const {warning, danger} = THEMES.light.tones;
  await renderToday({waitingConversations: [MARINA]});
  expect(screen.getByText('14 min')).toHaveStyle({color: warning.foreground});

  await advanceTime(60_000);

  expect(screen.getByText('15 min')).toHaveStyle({color: danger.foreground});
});

it('inserts an escalated conversation in order of longest wait', async () => {
  const {realtime} = await renderToday({
    waitingConversations: [buildWaitingConversation('Diego', 7)],
  });

  realtime.emit('conversation.updated', MARINA);
  await advanceTime(100);

  expect(getClientNames()).toEqual(['Marina', 'Diego']);
});

it('removes a conversation that was taken over', async () => {
  const {realtime} = await renderToday({waitingConversations: [MARINA]});

  realtime.emit('conversation.updated', {
    ...MARINA,
    status: 'open',
    updatedAt: getInstant(0),
  });

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

it('ignores an event older than the listed conversation', async () => {
  const {realtime} = await renderToday({waitingConversations: [MARINA]});

  realtime.emit('conversation.updated', {
    ...MARINA,
    status: 'open',
    updatedAt: getInstant(-20),
  });
  await advanceTime(100);

  expect(getClientNames()).toEqual(['Marina']);
});

it('moves a conversation that closed while waiting to Missed', async () => {
  const {realtime} = await renderToday({waitingConversations: [MARINA]});

  realtime.emit('conversation.updated', {
    ...MARINA,
    status: 'closed',
    isMissed: true,
  });

  expect(await screen.findByLabelText('Missed')).toHaveTextContent(/Marina/);
  expect(screen.getByText('Nobody is waiting')).toBeOnTheScreen();
});

it('updates the counts with one request after a burst of events', async () => {
  const {api, realtime} = await renderToday();
  const initialRequestCount = api.getRequests('GET /today').length;
  api.respond('GET /today', buildToday({conversationCount: 44}));

  realtime.emit('conversation.updated', MARINA);
  realtime.emit('conversation.updated', buildWaitingConversation('Diego', 0));
  await advanceTime(6_000);

  expect(screen.getByText('44')).toBeOnTheScreen();
  expect(api.getRequests('GET /today')).toHaveLength(initialRequestCount + 1);
});
