import {createContext, useContext, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {AccessibilityInfo, StatusBar, useColorScheme} from 'react-native';

import {THEMES} from '@shared/constants';
import type {AppearancePreference, Theme} from '@shared/constants';

const ThemeContext = createContext(THEMES.light);
const ReducedMotionContext = createContext(false);

interface ThemeProviderProps {
  appearance: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({appearance, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ReducedMotionContext value={isMotionReduced}>
        {children}
      </ReducedMotionContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
