import {generatedApi, type Business, type User} from '@core/api/generatedApi';
import type {RootState} from '../types';
import {useAppSelector} from './storeHooks';

const selectAccountQuery = generatedApi.endpoints.getAccount.select();

/** The cached response of `GET /me`. */
export function selectAccount(state: RootState) {
  return selectAccountQuery(state).data;
}

export function updateCachedBusiness(business: Business) {
  return generatedApi.util.updateQueryData('getAccount', undefined, account => {
    account.business = business;
  });
}

/** `RootNavigator` mounts the signed-in screens only once the account is cached. */
function requireLoaded<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('The account is available only on signed-in screens');
  }
  return value;
}

export function useCurrentUser(): User {
  return requireLoaded(useAppSelector(state => selectAccount(state)?.user));
}

export function useBusiness(): Business {
  return requireLoaded(useAppSelector(state => selectAccount(state)?.business));
}
