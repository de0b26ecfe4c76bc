import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING_SCALE} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';

import {OfflineBanner} from './OfflineBanner';

interface ScreenContainerProps {
  /** A TabHeader or a StackHeader. */
  header?: ReactNode;
  /** Content of a bar that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  background?: 'page' | 'card';
  /** On a tab, the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

export function ScreenContainer({
  header,
  footer,
  background = 'page',
  isTab = false,
  children,
}: ScreenContainerProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors[background],
        },
      ]}>
      <View
        style={[Boolean(header) && styles.header, {paddingTop: insets.top}]}>
        {header}
      </View>
      <OfflineBanner />
      <View style={styles.fill}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          {paddingBottom: bottomInset},
        ]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  fill: {flex: 1},
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: {
    gap: 10,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
}));
