import {fireEvent, screen} from '@testing-library/react-native';
import type {
  ConversationDetail,
  ConversationEvent,
  Message,
  NewMessage,
} from '@core/api/generatedApi';
import {useAccountSync} from '@features/auth';
import {
  ConversationListScreen,
  ConversationScreen,
  useConversationSync,
  useSendQueue,
} from '@features/conversations';
import type {StackScreenProps} from '@shared/types';
import {
  advanceTime,
  FakeApi,
  renderScreen,
  renderWithProviders,
} from '../../support';
import type {RecordedRequest} from '../../support/FakeApi';
import {
  buildConversation,
  buildMessage,
  buildMessagePage,
  getInstant,
} from '../../support/fixtures/conversation';
import {renderResponses} from '../../support/formControls';

export const GET_MESSAGES = 'GET /conversations/{id}/messages';
export const POST_MESSAGE = 'POST /conversations/{id}/messages';

export const ASSIGNED_TO_USER = {
  handler: 'human',
  assignedUserId: 'user-ana',
  assignedUserName: 'Ana Lima',
} as const;
export const ASSIGNED_TO_COLLEAGUE = {
  handler: 'human',
  assignedUserId: 'user-bruna',
  assignedUserName: 'Bruna Reis',
} as const;
export const SENT_BY_USER = {
  sender: 'staff',
  userId: 'user-ana',
  userName: 'Ana Lima',
} as const;

// A list that starts at its end draws the earlier rows after a timeout.
const LIST_DRAW_DELAY_MS = 200;

interface ThreadOptions {
  api?: FakeApi;
  conversation?: Partial<ConversationDetail>;
  /** Oldest first. */
  messages?: Message[];
  events?: ConversationEvent[];
}

/** The server's response to a `POST_MESSAGE` request. */
export function buildStoredMessage({body}: RecordedRequest): Message {
  const {idempotencyKey, text} = body as NewMessage;
  return buildMessage({
    ...SENT_BY_USER,
    id: `message-${idempotencyKey}`,
    idempotencyKey,
    text,
    sentAt: getInstant(0),
    deliveryState: 'sent',
  });
}

/** Serves `history`, oldest first, in pages. */
export function createHistoryApi(history: Message[]): FakeApi {
  return new FakeApi().respond(GET_MESSAGES, ({query}) =>
    buildMessagePage(history, query.cursor),
  );
}

export function createThreadApi({
  api = new FakeApi(),
  conversation,
  messages = [buildMessage()],
  events = [],
}: ThreadOptions): FakeApi {
  return api
    .respondByDefault(
      'GET /conversations/{id}',
      buildConversation(conversation),
    )
    .respondByDefault(GET_MESSAGES, {...buildMessagePage(messages), events})
    .respondByDefault('GET /saved-replies', {items: []});
}

function SessionHooks() {
  useAccountSync();
  useConversationSync();
  useSendQueue();
  return null;
}

function SyncedConversationScreen(props: StackScreenProps<'Conversation'>) {
  return (
    <>
      <SessionHooks />
      <ConversationScreen {...props} />
    </>
  );
}

export async function renderConversationScreen(options: ThreadOptions = {}) {
  const result = await renderScreen(
    'Conversation',
    SyncedConversationScreen,
    {conversationId: 'conversation-marina'},
    {api: createThreadApi(options)},
  );
  await renderResponses();
  await advanceTime(LIST_DRAW_DELAY_MS);
  return result;
}

export async function renderConversationList(api: FakeApi) {
  const result = await renderWithProviders(
    <>
      <SessionHooks />
      <ConversationListScreen />
    </>,
    {api},
  );
  await renderResponses();
  return result;
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressTopButton(name: string | RegExp): Promise<void> {
  const buttons = screen.getAllByRole('button', {name});
  fireEvent.press(buttons[buttons.length - 1]);
  await renderResponses();
}

export async function sendText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressTopButton('Send');
}

/** In Jest, a list is 900 points high and each of its rows 100. */
export async function scrollList(
  testID: string,
  offset: number,
): Promise<void> {
  fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: {
      contentOffset: {x: 0, y: offset},
      contentSize: {width: 400, height: 5000},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
  await renderResponses();
}
