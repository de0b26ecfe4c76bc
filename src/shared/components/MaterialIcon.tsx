import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import type {StyleProp, TextStyle} from 'react-native';

import type {ColorName, Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

export type MaterialIconName = ComponentProps<
  typeof MaterialDesignIcons
>['name'];

interface MaterialIconProps {
  name: MaterialIconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the foreground of this tone. */
  tone?: Tone;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the enclosing control or text carries the label. */
export function MaterialIcon({
  name,
  size = 22,
  color = 'text',
  tone,
  style,
}: MaterialIconProps) {
  const {colors, tones} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
      style={style}
    />
  );
}
