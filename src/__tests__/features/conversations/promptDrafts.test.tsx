import {screen} from '@testing-library/react-native';
import {openLink} from '../../support';
import {CONVERSATION_LINK, createInboxApi} from '../../support/createInboxApi';
import {
  buildConversation,
  buildConversationEvent,
} from '../../support/fixtures/conversation';
import {enterText, pressButton} from '../../support/formControls';
import {renderApp} from '../../support/renderApp';
import {submitSignInForm} from '../../support/submitSignInForm';
import {ASSIGNED_TO_USER, pressTopButton} from './renderConversations';

const OTHER_CONVERSATION_LINK = 'baton://conversations/conversation-caio';
const DRAFT_TEXT = 'Offer a refund if';

function createApi() {
  return createInboxApi()
    .respond(
      'GET /conversations/conversation-caio',
      buildConversation({...ASSIGNED_TO_USER, id: 'conversation-caio'}),
    )
    .respond(
      'POST /conversations/{id}/notes',
      buildConversationEvent({kind: 'note', text: DRAFT_TEXT}),
    )
    .respond('POST /conversations/{id}/return-to-agent', () =>
      // `needsAttention` keeps the instruction in the menu, so its sheet can open again.
      buildConversation({needsAttention: true}),
    );
}

describe.each([
  {action: /Add internal note/, label: 'Note', submitLabel: 'Add note'},
  {
    action: /Return with an instruction/,
    label: 'Instruction for the agent',
    submitLabel: 'Send and return',
  },
])('the draft of "$label"', ({action, label, submitLabel}) => {
  async function openSheet(link = CONVERSATION_LINK) {
    await openLink(link);
    await pressButton('More actions');
    await pressTopButton(action);
  }

  async function renderSheetWithDraft() {
    const app = await renderApp({api: createApi()});
    await openSheet();
    await enterText(label, DRAFT_TEXT);
    return app;
  }

  it('is kept when a link opens another conversation', async () => {
    await renderSheetWithDraft();

    await openLink(OTHER_CONVERSATION_LINK);
    await openSheet();

    expect(screen.getByLabelText(label)).toHaveDisplayValue(DRAFT_TEXT);
  });

  it('is kept after a restart', async () => {
    const {restartApp} = await renderSheetWithDraft();

    await restartApp();
    await openSheet();

    expect(screen.getByLabelText(label)).toHaveDisplayValue(DRAFT_TEXT);
  });

  it('does not appear in another conversation', async () => {
    await renderSheetWithDraft();

    await openSheet(OTHER_CONVERSATION_LINK);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });

  it('does not appear in the composer', async () => {
    await renderSheetWithDraft();

    await pressTopButton('Close');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it.each([submitLabel, 'Discard'])('is cleared by %s', async buttonLabel => {
    await renderSheetWithDraft();

    await pressTopButton(buttonLabel);
    await openSheet();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });

  it('is cleared by signing out', async () => {
    await renderSheetWithDraft();

    await openLink('baton://settings');
    await pressButton('Sign out');
    await submitSignInForm();
    await openSheet();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });
});

it('does not offer the draft of a note as an instruction', async () => {
  await renderApp({api: createApi(), initialUrl: CONVERSATION_LINK});
  await pressButton('More actions');
  await pressTopButton(/Add internal note/);
  await enterText('Note', DRAFT_TEXT);
  await pressTopButton('Close');

  await pressButton('More actions');
  await pressTopButton(/Return with an instruction/);

  expect(screen.getByLabelText('Instruction for the agent')).toHaveDisplayValue(
    '',
  );
});
