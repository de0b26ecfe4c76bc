import {getStateFromPath, useLinkTo} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Linking} from 'react-native';
import {LINK_PREFIX, LINKING} from './linking';

/** Returns null unless `url` links to a screen. */
function parseScreenPath(url: string | null): string | null {
  if (!url?.startsWith(LINK_PREFIX)) {
    return null;
  }
  const path = url.replace(LINK_PREFIX, '/');
  return getStateFromPath(path, LINKING.config) ? path : null;
}

/** Holds the last link opened while signed out, and opens it after sign-in. */
export function usePendingLink(isSignedIn: boolean): void {
  const linkTo = useLinkTo();
  const pendingPath = useRef<string | null>(null);
  const [wasSignedInAtLaunch] = useState(isSignedIn);

  useEffect(() => {
    if (!wasSignedInAtLaunch) {
      Linking.getInitialURL().then(url => {
        pendingPath.current ??= parseScreenPath(url);
      });
    }
  }, [wasSignedInAtLaunch]);

  useEffect(() => {
    if (!isSignedIn) {
      const subscription = Linking.addEventListener('url', ({url}) => {
        pendingPath.current = parseScreenPath(url) ?? pendingPath.current;
      });
      return () => subscription.remove();
    }
    if (pendingPath.current) {
      linkTo(pendingPath.current);
      pendingPath.current = null;
    }
  }, [isSignedIn, linkTo]);
}
