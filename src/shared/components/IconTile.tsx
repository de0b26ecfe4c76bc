import {StyleSheet, View} from 'react-native';

import {CONTROL_SIZES, RADII} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';

interface IconTileProps {
  icon: MaterialIconName;
  tone?: Tone;
}

export function IconTile({icon, tone = 'neutral'}: IconTileProps) {
  const {tones} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: tones[tone].background}]}>
      <MaterialIcon name={icon} size={20} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: CONTROL_SIZES.iconTile,
    height: CONTROL_SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
