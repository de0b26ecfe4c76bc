import type {Route} from '@react-navigation/native';

export function findRoutesByParam(
  state: {routes: readonly Route<string>[]} | undefined,
  paramName: string,
  value: string,
): Route<string>[] {
  return (state?.routes ?? []).filter(route => {
    const params: Record<string, unknown> = {...route.params};
    return params[paramName] === value;
  });
}
