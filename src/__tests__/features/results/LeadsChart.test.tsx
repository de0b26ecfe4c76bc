import {fireEvent, screen} from '@testing-library/react-native';
import {LeadsChart} from '@features/results/components/LeadsChart';
import {LEADS_CHART} from '@features/results/results.config';
import {getBarFrames} from '@features/results/services/chartLayout';
import {renderWithProviders} from '../../support';
import {buildResults} from '../../support/fixtures/results';

const CHART_WIDTH = 350;

async function renderChart() {
  await renderWithProviders(<LeadsChart days={buildResults().leadsByDay} />);
  const chart = screen.getByRole('adjustable', {name: 'Leads over time'});
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: CHART_WIDTH}}});
  return chart;
}

it('selects the day with the most leads at first', async () => {
  const chart = await renderChart();

  expect(chart).toHaveAccessibilityValue({text: 'Wed 6 Jan · 4 leads'});
});

it('selects the touched day', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 75}});

  expect(chart).toHaveAccessibilityValue({text: 'Sun 3 Jan · no leads'});
});

it('selects the last day when a drag passes the edge', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'responderMove', {
    nativeEvent: {locationX: CHART_WIDTH + 30},
  });

  expect(chart).toHaveAccessibilityValue({text: 'Fri 8 Jan · 1 lead'});
});

it('steps through the days with a screen reader', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });

  expect(chart).toHaveAccessibilityValue({text: 'Tue 5 Jan · 1 lead'});
});

it('scales the bars to the highest value', () => {
  const {minBarHeight, barAreaHeight} = LEADS_CHART;

  const heights = getBarFrames([0, 2, 4], CHART_WIDTH).map(
    frame => frame.height,
  );

  expect(heights).toEqual([minBarHeight, barAreaHeight / 2, barAreaHeight]);
});
