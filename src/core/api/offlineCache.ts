import {QueryStatus, type InfiniteData} from '@reduxjs/toolkit/query/react';
import {createTransform, persistReducer} from 'redux-persist';
import type {KeyValueStorage} from '../storage/KeyValueStorage';
import {OFFLINE_CACHE} from './api.config';
import {baseApi} from './baseApi';

interface CacheEntry {
  status: QueryStatus;
  endpointName: string;
  originalArgs?: {search?: unknown};
  fulfilledTimeStamp?: number;
  data?: unknown;
  error?: unknown;
}

type CacheEntries = Record<string, CacheEntry>;

function isSearch({originalArgs}: CacheEntry): boolean {
  // A string argument also has a `search` property: the method.
  return typeof originalArgs?.search === 'string' && originalArgs.search !== '';
}

function isRequiredAtLaunch({endpointName}: CacheEntry): boolean {
  return OFFLINE_CACHE.launchEndpoints.includes(endpointName);
}

/** A feature sets `isPrefetched` on data that must evict no other entry, and bounds its entry count. */
function isPrefetched({data}: CacheEntry): boolean {
  return (data as {isPrefetched?: boolean}).isPrefetched === true;
}

function compareByPriority(first: CacheEntry, second: CacheEntry): number {
  return (
    Number(isRequiredAtLaunch(second)) - Number(isRequiredAtLaunch(first)) ||
    Number(isPrefetched(first)) - Number(isPrefetched(second)) ||
    (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0)
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, OFFLINE_CACHE.maxPagesPerEntry),
    pageParams: data.pageParams.slice(0, OFFLINE_CACHE.maxPagesPerEntry),
  };
}

/** An entry whose refetch is pending or has failed still holds its last response. */
function toFulfilledEntry(entry: CacheEntry): CacheEntry {
  return {
    ...entry,
    status: QueryStatus.fulfilled,
    data: truncatePages(entry.data),
    error: undefined,
  };
}

/**
 * Returns the most recently fetched entries that fit `OFFLINE_CACHE`, without searches.
 * Prefetched entries use only the remaining characters, so they evict no other entry.
 */
export function selectOfflineEntries(entries: CacheEntries): CacheEntries {
  const sortedEntries = Object.entries(entries)
    .filter(([, entry]) => entry.data && !isSearch(entry))
    .sort(([, first], [, second]) => compareByPriority(first, second));

  const selectedEntries: CacheEntries = {};
  const entryCounts = new Map<string, number>();
  let remainingCharacterCount = OFFLINE_CACHE.maxCharacterCount;
  for (const [cacheKey, entry] of sortedEntries) {
    const entryCount = entryCounts.get(entry.endpointName) ?? 0;
    if (
      entryCount >= OFFLINE_CACHE.maxEntriesPerEndpoint &&
      !isPrefetched(entry)
    ) {
      continue;
    }
    const fulfilledEntry = toFulfilledEntry(entry);
    const characterCount = JSON.stringify(fulfilledEntry).length;
    if (characterCount <= remainingCharacterCount) {
      selectedEntries[cacheKey] = fulfilledEntry;
      entryCounts.set(entry.endpointName, entryCount + 1);
      remainingCharacterCount -= characterCount;
    }
  }
  return selectedEntries;
}

/** The cache has its own storage key, so saving a draft does not rewrite it. */
export function createPersistedApiReducer(storage: KeyValueStorage) {
  return persistReducer<ReturnType<typeof baseApi.reducer>>(
    {
      key: baseApi.reducerPath,
      storage,
      version: OFFLINE_CACHE.version,
      migrate: async (state, version) =>
        state?._persist.version === version ? state : undefined,
      whitelist: ['queries'],
      transforms: [
        createTransform(selectOfflineEntries, null, {whitelist: ['queries']}),
      ],
      throttle: OFFLINE_CACHE.writeIntervalMs,
      timeout: 0,
    },
    baseApi.reducer,
  );
}
