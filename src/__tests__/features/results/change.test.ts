import {getChange} from '@features/results/services/change';

it('marks a change in the good direction as a success', () => {
  expect(getChange(15, 20, 'down')).toEqual({
    direction: 'down',
    ratio: 0.25,
    tone: 'success',
  });
});

it('marks a change in the other direction as a danger', () => {
  expect(getChange(15, 20, 'up')?.tone).toBe('danger');
});

it('is neutral without a good direction', () => {
  expect(getChange(30, 20)?.tone).toBe('neutral');
});

it('has no direction when the change rounds to 0%', () => {
  expect(getChange(1001, 1000, 'up')?.direction).toBe('none');
});

it.each([
  [5, 0],
  [5, null],
  [null, 5],
])('is null for %s after %s', (value, previousValue) => {
  expect(getChange(value, previousValue, 'up')).toBeNull();
});
