import {StyleSheet, View} from 'react-native';

import {CHANNEL_PRESENTATION, RADII} from '@shared/constants';
import type {ChannelName} from '@shared/constants';

import {MaterialIcon} from './MaterialIcon';

const ICON_SIZE_RATIO = 0.7;

interface ChannelBadgeProps {
  channel: ChannelName;
  size?: number;
}

export function ChannelBadge({channel, size = 16}: ChannelBadgeProps) {
  const {name, icon, color} = CHANNEL_PRESENTATION[channel];
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.badge,
        {width: size, height: size, backgroundColor: color},
      ]}>
      <MaterialIcon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color="onPrimary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
