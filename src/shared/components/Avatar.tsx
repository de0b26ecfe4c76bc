import {Text, View} from 'react-native';

import {
  CONTROL_SIZES,
  FONT_FAMILIES,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import type {ChannelName, Theme, Tone, ToneColors} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';
import {getInitials} from '@shared/utils/personNames';

import {ChannelBadge} from './ChannelBadge';
import {MaterialIcon} from './MaterialIcon';

const FONT_SIZE_RATIO = 0.36;
const BADGE_SIZE_RATIO = 0.35;

interface AvatarProps {
  name: string;
  size?: number;
  channel?: ChannelName;
  /** Overrides the tint derived from `name`. */
  tone?: Tone;
}

/** The same `name` has the same tint on every screen. */
function getAvatarTint({avatarTints}: Theme, name: string): ToneColors {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 97,
    0,
  );
  return avatarTints[checksum % avatarTints.length];
}

export function Avatar({
  name,
  size = CONTROL_SIZES.avatar,
  channel,
  tone,
}: AvatarProps) {
  const styles = useStyles();
  const theme = useTheme();
  const {foreground, background} = tone
    ? theme.tones[tone]
    : getAvatarTint(theme, name);
  const initials = getInitials(name);
  return (
    <View
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: background},
      ]}>
      {initials ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.initials,
            {color: foreground, fontSize: Math.round(size * FONT_SIZE_RATIO)},
          ]}>
          {initials}
        </Text>
      ) : (
        <MaterialIcon
          name="account-outline"
          size={size / 2}
          style={{color: foreground}}
        />
      )}
      {channel && (
        <View style={styles.badge}>
          <ChannelBadge
            channel={channel}
            size={Math.round(size * BADGE_SIZE_RATIO)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  initials: {fontFamily: FONT_FAMILIES.semibold},
  badge: {
    position: 'absolute',
    right: -SPACING_SCALE.xs,
    bottom: -SPACING_SCALE.xs,
    padding: SPACING_SCALE.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
