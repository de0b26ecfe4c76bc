import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CountBadge, IconButton} from '@shared/components';
import {ELEVATIONS, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface JumpToLatestButtonProps {
  newMessageCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  newMessageCount,
  onPress,
}: JumpToLatestButtonProps) {
  const styles = useStyles();
  const {t} = useTranslation('conversations');

  return (
    <View style={styles.container}>
      <IconButton
        icon="chevron-double-down"
        color="textSecondary"
        label={t('thread.jumpToLatest')}
        style={styles.button}
        onPress={onPress}
      />
      <CountBadge count={newMessageCount} style={styles.badge} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    position: 'absolute',
    right: SPACING_SCALE.lg,
    bottom: SPACING_SCALE.md,
  },
  button: {
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...ELEVATIONS.raised,
  },
  badge: {position: 'absolute', top: -6, right: -4, pointerEvents: 'none'},
}));
