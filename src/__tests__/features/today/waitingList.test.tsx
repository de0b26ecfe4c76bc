import {fireEvent, screen} from '@testing-library/react-native';
import {THEMES} from '@shared/constants';
import {advanceTime} from '../../support';
import {createInboxApi} from '../../support/createInboxApi';
import {
  buildConversationPage,
  getInstant,
} from '../../support/fixtures/conversation';
import {
  buildToday,
  buildWaitingConversation,
} from '../../support/fixtures/today';
import {renderApp} from '../../support/renderApp';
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
  await advanceTime(1_000);

  expect(screen.getByText('44')).toBeOnTheScreen();
  expect(api.getRequests('GET /today')).toHaveLength(initialRequestCount + 1);
});

it('throttles the requests of a steady stream of events', async () => {
  const {api, realtime} = await renderToday();
  const initialRequestCount = api.getRequests('GET /today').length;

  for (let elapsedMs = 0; elapsedMs < 5_000; elapsedMs += 500) {
    realtime.emit('conversation.updated', MARINA);
    await advanceTime(500);
  }

  expect(api.getRequests('GET /today')).toHaveLength(initialRequestCount + 2);
});

it('keeps a client who is escalated while a request is in flight', async () => {
  const {api, realtime} = await renderToday();
  api.respond(
    'GET /today',
    () =>
      new Promise(resolve => setTimeout(() => resolve(buildToday()), 1_000)),
  );
  realtime.emit('conversation.updated', {...MARINA, status: 'open'});
  await advanceTime(500);

  realtime.emit('conversation.updated', MARINA);
  await advanceTime(1_000);

  expect(getClientNames()).toEqual(['Marina']);
});

describe('with more conversations than Today lists', () => {
  const truncatedList = {waitingConversations: [MARINA], waitingCount: 2};
  const diego = buildWaitingConversation('Diego', 7);

  it('opens the Waiting filter for the others', async () => {
    const api = createInboxApi()
      .respond('GET /today', buildToday(truncatedList))
      .respond('GET /conversations', ({query}) =>
        buildConversationPage(query.filter === 'waiting' ? [diego] : []),
      );
    await renderApp({api});

    fireEvent.press(await screen.findByText('See 1 more in Conversations'));

    expect(await screen.findByText('Diego')).toBeOnTheScreen();
  });

  it('does not count an unlisted conversation twice', async () => {
    const {realtime} = await renderToday(truncatedList);

    realtime.emit('conversation.updated', diego);
    await advanceTime(100);

    expect(screen.getByLabelText('Waiting for team')).toHaveTextContent(
      /^Waiting for team2/,
    );
  });

  it('counts all the missed ones', async () => {
    await renderToday({missedConversations: [MARINA], missedCount: 27});

    expect(screen.getByLabelText('Missed')).toHaveTextContent(/^Missed27/);
  });
});
