import {
  buildInitialValues,
  changeAllDay,
  changeDate,
  changeStartTime,
  getDefaultStart,
  validateTimeBlock,
} from '@features/calendar/services/timeBlockForm';

const VALUES = buildInitialValues({
  professionalId: 'professional-paula',
  date: '2027-01-08',
  startTime: '14:00',
});

describe('getDefaultStart', () => {
  it('moves to the next day late at night', () => {
    expect(
      getDefaultStart('2027-01-08', {date: '2027-01-08', minute: 23 * 60 + 10}),
    ).toEqual({date: '2027-01-09', startTime: '00:00'});
  });

  it('starts a future day in the morning', () => {
    expect(
      getDefaultStart('2027-01-11', {date: '2027-01-08', minute: 900}),
    ).toEqual({date: '2027-01-11', startTime: '09:00'});
  });
});

describe('changeStartTime', () => {
  it('keeps the duration', () => {
    expect(changeStartTime(VALUES, '16:15').endTime).toBe('17:15');
  });

  it('carries the end over midnight', () => {
    expect(changeStartTime(VALUES, '23:30')).toMatchObject({
      endDate: '2027-01-09',
      endTime: '00:30',
    });
  });
});

describe('changeDate', () => {
  it('moves a single-day block as a whole', () => {
    expect(changeDate(VALUES, '2027-01-05').endDate).toBe('2027-01-05');
  });

  it('keeps the end of a range', () => {
    expect(
      changeDate({...VALUES, endDate: '2027-01-15'}, '2027-01-11').endDate,
    ).toBe('2027-01-15');
  });
});

describe('changeAllDay', () => {
  it('does not add the day after an end at midnight', () => {
    const values = changeStartTime(VALUES, '23:00');

    expect(changeAllDay(values, true).endDate).toBe('2027-01-08');
  });
});

describe('validateTimeBlock', () => {
  it.each([
    [{endTime: '14:00'}, {endTime: 'endNotAfterStart'}],
    [{endTime: '09:00', allDay: true}, {}],
    [{endTime: '09:00', endDate: '2027-01-09'}, {}],
    [{endDate: '2027-01-07'}, {endDate: 'endDateBeforeStart'}],
    [{endDate: '2028-01-08'}, {}],
    [{endDate: '2028-01-09'}, {endDate: 'rangeTooLong'}],
  ])('for %j returns %j', (changes, expectedErrors) => {
    expect(validateTimeBlock({...VALUES, ...changes})).toEqual(expectedErrors);
  });
});
