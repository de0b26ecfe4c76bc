import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {OFFLINE_CACHE} from '@core/api/api.config';
import {selectOfflineEntries} from '@core/api/offlineCache';

function buildEntry(overrides: object = {}) {
  return {
    status: QueryStatus.fulfilled,
    endpointName: 'listItems',
    fulfilledTimeStamp: 1,
    data: {items: []},
    ...overrides,
  };
}

it('keeps the last response of an entry whose refetch failed', () => {
  const entry = buildEntry({
    status: QueryStatus.rejected,
    error: {status: 'FETCH_ERROR'},
  });

  expect(selectOfflineEntries({entry})).toEqual({entry: buildEntry()});
});

it('omits an entry that has no response', () => {
  const entry = buildEntry({status: QueryStatus.pending, data: undefined});

  expect(selectOfflineEntries({entry})).toEqual({});
});

it('omits search results', () => {
  const entry = buildEntry({originalArgs: {search: 'mar'}});

  expect(selectOfflineEntries({entry})).toEqual({});
});

it('keeps an entry whose argument is a string', () => {
  const entry = buildEntry({originalArgs: 'conversation-1'});

  expect(selectOfflineEntries({entry})).toEqual({entry});
});

it('keeps only the first pages of an infinite query', () => {
  const entry = buildEntry({
    data: {pages: [1, 2, 3], pageParams: [null, 'b', 'c']},
  });

  expect(selectOfflineEntries({entry}).entry.data).toEqual({
    pages: [1, 2],
    pageParams: [null, 'b'],
  });
});

it('evicts the oldest entry of a full endpoint, and none of another', () => {
  const entries = Object.fromEntries(
    Array.from(
      {length: OFFLINE_CACHE.maxEntriesPerEndpoint + 1},
      (_, index) => [
        `item-${index}`,
        buildEntry({fulfilledTimeStamp: index + 10}),
      ],
    ),
  );
  entries.account = buildEntry({endpointName: 'getAccount'});

  const selectedEntries = selectOfflineEntries(entries);

  const evictedKeys = Object.keys(entries).filter(key => !selectedEntries[key]);
  expect(evictedKeys).toEqual(['item-0']);
});

it('drops older entries that exceed the size limit', () => {
  const data = 'x'.repeat(OFFLINE_CACHE.maxCharacterCount * 0.6);
  const entries = {
    older: buildEntry({data, fulfilledTimeStamp: 1}),
    newer: buildEntry({data, fulfilledTimeStamp: 2}),
  };

  expect(Object.keys(selectOfflineEntries(entries))).toEqual(['newer']);
});

it('stores a prefetched entry in addition to those of a full endpoint', () => {
  const entries = Object.fromEntries(
    Array.from({length: OFFLINE_CACHE.maxEntriesPerEndpoint}, (_, index) => [
      `item-${index}`,
      buildEntry(),
    ]),
  );
  entries.prefetched = buildEntry({
    data: {isPrefetched: true},
    fulfilledTimeStamp: 2,
  });

  expect(selectOfflineEntries(entries)).toEqual(entries);
});

it('drops a prefetched entry before an older one at the size limit', () => {
  const text = 'x'.repeat(OFFLINE_CACHE.maxCharacterCount * 0.6);
  const entries = {
    opened: buildEntry({data: {text}, fulfilledTimeStamp: 1}),
    prefetched: buildEntry({
      data: {text, isPrefetched: true},
      fulfilledTimeStamp: 2,
    }),
  };

  expect(Object.keys(selectOfflineEntries(entries))).toEqual(['opened']);
});

it.each(['getAccount', 'getToday'])(
  'drops a newer entry before %s at the size limit',
  endpointName => {
    const data = 'x'.repeat(OFFLINE_CACHE.maxCharacterCount * 0.6);
    const entries = {
      older: buildEntry({endpointName, data, fulfilledTimeStamp: 1}),
      newer: buildEntry({data, fulfilledTimeStamp: 2}),
    };

    expect(Object.keys(selectOfflineEntries(entries))).toEqual(['older']);
  },
);
