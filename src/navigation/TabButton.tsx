import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CountBadge,
  FeedbackPressable,
  MaterialIcon,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import type {TabRouteParams} from '@shared/types';
import {TAB_BAR_LAYOUT} from './tabBar.config';

const TAB_ICONS: Record<keyof TabRouteParams, MaterialIconName> = {
  Today: 'white-balance-sunny',
  Conversations: 'forum-outline',
  Calendar: 'calendar-blank-outline',
  Results: 'chart-line',
};

interface TabButtonProps {
  routeName: keyof TabRouteParams;
  isSelected: boolean;
  isCompact: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({
  routeName,
  isSelected,
  isCompact,
  badgeCount,
  onPress,
}: TabButtonProps) {
  const {t} = useTranslation();
  const label = t(`tabs.${routeName}`);
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <FeedbackPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('tabs.waitingBadge', {tab: label, badge: badgeCount})
          : label
      }
      // As in the system tab bar, large text shows in a long-press viewer instead of scaling.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}>
      <MaterialIcon name={TAB_ICONS[routeName]} size={24} color={color} />
      <ThemedText
        variant="tag"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={isCompact && styles.compactLabel}>
        {label}
      </ThemedText>
      {!isSelected && (
        <CountBadge
          count={badgeCount}
          color="destructive"
          style={styles.badge}
        />
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: TAB_BAR_LAYOUT.labelBottom,
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingTop: TAB_BAR_LAYOUT.iconTop,
  },
  compactLabel: {fontSize: 10, letterSpacing: -0.1},
  badge: {position: 'absolute', top: 6, left: '50%', marginLeft: 5},
});
