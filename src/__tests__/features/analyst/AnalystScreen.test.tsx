import {fireEvent, screen} from '@testing-library/react-native';
import type {AnalystHistory} from '@core/api/generatedApi';
import {AnalystScreen} from '@features/analyst';
import {FakeApi, renderWithProviders} from '../../support';
import {
  buildAnalystHistory,
  buildAnalystQuery,
} from '../../support/fixtures/results';
import {renderApp} from '../../support/renderApp';

const HISTORY_ROUTE = 'GET /analyst/queries';
const ASK_ROUTE = 'POST /analyst/queries';
const ANSWER = 'You got 3 new leads this week.';
const ASK_RESULT = {
  ...buildAnalystQuery({id: 'query-new'}),
  remainingQuestionCount: 29,
};
const EARLIER_QUERY = buildAnalystQuery({
  question: 'No-shows today?',
  answer: 'You had 0 no-shows today.',
});

async function renderAnalyst(history?: Partial<AnalystHistory>) {
  const api = new FakeApi()
    .respond(HISTORY_ROUTE, buildAnalystHistory(history))
    .respond(ASK_ROUTE, ASK_RESULT);
  const view = await renderWithProviders(<AnalystScreen />, {api});
  await screen.findByLabelText('Ask about your business');
  return {...view, api};
}

function typeQuestion(question: string) {
  fireEvent.changeText(
    screen.getByLabelText('Ask about your business'),
    question,
  );
}

function getAskButton() {
  return screen.getByRole('button', {name: 'Ask'});
}

function submitQuestion(question = 'How many leads this week?') {
  typeQuestion(question);
  fireEvent.press(getAskButton());
}

async function openAnalyst() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Results'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Analyst'}));
}

it('shows the answer with its figures and date range', async () => {
  await renderAnalyst();

  submitQuestion();

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('4 – 8 Jan 2027')).toBeOnTheScreen();
});

it('updates the remaining question count', async () => {
  await renderAnalyst();

  submitQuestion();

  expect(await screen.findByText('29 questions left today')).toBeOnTheScreen();
});

it.each([
  ['How are we doing this month?', []],
  ['And last month?', [EARLIER_QUERY]],
])('asks the suggested question "%s"', async (question, items) => {
  const {api} = await renderAnalyst({items});

  fireEvent.press(screen.getByRole('button', {name: question}));

  await screen.findByText(ANSWER);
  expect(api.getRequests(ASK_ROUTE)[0].body).toEqual({question});
});

it('shows each group of a breakdown', async () => {
  const figures = [
    {label: 'Dr. Ivan', value: 7, formattedValue: '7', caption: '100%'},
    {label: 'Dr. Paula', value: 0, formattedValue: '0', caption: '0%'},
  ];

  await renderAnalyst({
    items: [buildAnalystQuery({groupBy: 'professional', figures})],
  });

  expect(screen.getByText('Dr. Ivan')).toBeOnTheScreen();
  expect(screen.getByText('Dr. Paula')).toBeOnTheScreen();
});

it('drops the oldest of 20 questions', async () => {
  const items = Array.from({length: 20}, (_, index) => ({
    ...EARLIER_QUERY,
    id: `query-${index}`,
    question: `Question ${index}`,
  }));
  await renderAnalyst({items});

  submitQuestion();

  await screen.findByText(ANSWER);
  expect(screen.getByText('Question 18')).toBeOnTheScreen();
  expect(screen.queryByText('Question 19')).toBeNull();
});

it('blocks a second question while one is in flight', async () => {
  const {api} = await renderAnalyst();
  api.neverRespond(ASK_ROUTE);
  submitQuestion();
  await screen.findByLabelText('Loading answer');

  typeQuestion('And last month?');

  expect(getAskButton()).toBeDisabled();
});

it('blocks a blank question', async () => {
  await renderAnalyst();

  typeQuestion('   ');

  expect(getAskButton()).toBeDisabled();
});

it('blocks a question over 500 characters', async () => {
  await renderAnalyst();

  typeQuestion('a'.repeat(501));

  expect(screen.getByText(/within 500 characters/)).toBeOnTheScreen();
  expect(getAskButton()).toBeDisabled();
});

it('retries a failed question', async () => {
  const {api} = await renderAnalyst();
  api.reject(ASK_ROUTE, 400, 'bad_request');
  submitQuestion('Leads this week');
  await screen.findByText('No answer yet');
  api.respond(ASK_ROUTE, ASK_RESULT);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  await screen.findByText(ANSWER);
  expect(api.getRequests(ASK_ROUTE)[1].body).toEqual({
    question: 'Leads this week',
  });
});

it('blocks questions at the daily limit', async () => {
  await renderAnalyst({items: [EARLIER_QUERY], remainingQuestionCount: 0});

  typeQuestion('Leads today');

  expect(screen.getByText(/Ask again tomorrow/)).toBeOnTheScreen();
  expect(getAskButton()).toBeDisabled();
});

it('corrects the remaining count when another device reached the limit', async () => {
  const {api} = await renderAnalyst();
  api.reject(ASK_ROUTE, 429, 'question_limit_reached');
  api.respond(HISTORY_ROUTE, buildAnalystHistory({remainingQuestionCount: 0}));

  submitQuestion();

  expect(await screen.findByText('No questions left today')).toBeOnTheScreen();
});

it('blocks questions while offline', async () => {
  const {setNetworkConnected} = await renderAnalyst();
  typeQuestion('Leads today');

  await setNetworkConnected(false);

  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
  expect(getAskButton()).toBeDisabled();
});

it('shows an error when the history fails to load', async () => {
  const api = new FakeApi().reject(HISTORY_ROUTE, 403, 'forbidden');

  await renderWithProviders(<AnalystScreen />, {api});

  expect(
    await screen.findByText('Only the owner can do this.'),
  ).toBeOnTheScreen();
});

it('keeps answers readable after an offline restart', async () => {
  const api = new FakeApi()
    .respond(HISTORY_ROUTE, buildAnalystHistory())
    .respond(ASK_ROUTE, ASK_RESULT);
  const {restartApp} = await renderApp({api});
  await openAnalyst();
  await screen.findByText('30 questions left today');
  submitQuestion();
  await screen.findByText(ANSWER);

  api.isReachable = false;
  await restartApp();
  await openAnalyst();

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});
