import {StyleSheet, View} from 'react-native';
import type {ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING_SCALE} from '@shared/constants';

import {ScreenScrollView} from './ScreenScrollView';

type EdgeToEdgeScrollViewProps = Omit<ScrollViewProps, 'contentContainerStyle'>;

/** For a pushed screen without a footer: content scrolls under the home indicator and ends above it. */
export function EdgeToEdgeScrollView(props: EdgeToEdgeScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    // The negative margin cancels the bottom inset of ScreenContainer.
    <View style={[styles.fill, {marginBottom: -insets.bottom}]}>
      <ScreenScrollView
        {...props}
        contentContainerStyle={{
          paddingBottom: insets.bottom + SPACING_SCALE.xxl,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
