/** Starts every test at `fakeTimers.now` of jest.config.js. */

const START_TIME = Date.now();

beforeEach(() => {
  jest.setSystemTime(START_TIME);
});
