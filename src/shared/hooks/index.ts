export {
  selectAccount,
  updateCachedBusiness,
  useBusiness,
  useCurrentUser,
} from './accountHooks';
export {useAppDispatch, useAppSelector, useAppStore} from './storeHooks';
export {useDebouncedValue} from './useDebouncedValue';
export {useErrorMessage} from './useErrorMessage';
export {useFormatters, type Formatters} from './useFormatters';
export {useIsForeground} from './useIsForeground';
export {useIsNarrowScreen} from './useIsNarrowScreen';
export {useIsOffline} from './useIsOffline';
export {useLanguage} from './useLanguage';
export {REFETCH_OPTIONS, useLiveQueryOptions} from './useLiveQueryOptions';
export {useNow} from './useNow';
export {useOfflineStatus} from './useOfflineStatus';
export {useOpenUrl} from './useOpenUrl';
export {usePeriodicPrefetch} from './usePeriodicPrefetch';
export {usePullToRefresh} from './usePullToRefresh';
