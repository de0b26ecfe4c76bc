import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStylesHook} from '@shared/theme';
import type {TabRouteParams} from '@shared/types';
import {COMPACT_TAB_WIDTH, TAB_BAR_LAYOUT} from './tabBar.config';
import {TabButton} from './TabButton';
import {TabWave} from './TabWave';

export function WaveTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / state.routes.length;
  const bottomPadding = Math.max(
    insets.bottom,
    TAB_BAR_LAYOUT.minBottomPadding,
  );

  const handleTabPress = (index: number) => {
    const route = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: bottomPadding}]}
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}>
      {barWidth > 0 && (
        <TabWave
          tabIndex={state.index}
          tabWidth={tabWidth}
          height={TAB_BAR_LAYOUT.labelBottom + bottomPadding}
        />
      )}
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name as keyof TabRouteParams}
          isSelected={index === state.index}
          isCompact={tabWidth < COMPACT_TAB_WIDTH}
          badgeCount={Number(descriptors[route.key].options.tabBarBadge ?? 0)}
          onPress={() => handleTabPress(index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
