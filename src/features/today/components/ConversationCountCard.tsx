import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDependencies} from '@core/dependencies';
import {MaterialIcon, ThemedText} from '@shared/components';
import {GRADIENTS, RADII, SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

interface ConversationCountCardProps {
  conversationCount: number;
  agentHandledCount: number;
}

export function ConversationCountCard({
  conversationCount,
  agentHandledCount,
}: ConversationCountCardProps) {
  const {t} = useTranslation('today');
  const styles = useStyles();
  const {Gradient} = useDependencies();
  const {formatNumber} = useFormatters();
  const teamCount = conversationCount - agentHandledCount;

  return (
    <Gradient
      accessible
      colors={GRADIENTS.hero}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={styles.card}>
      <View style={styles.total}>
        <ThemedText variant="display" color="onPrimary">
          {formatNumber(conversationCount)}
        </ThemedText>
        <ThemedText variant="title" color="onPrimary">
          {t('count.conversations', {count: conversationCount})}
        </ThemedText>
      </View>
      <View style={styles.bar}>
        {agentHandledCount > 0 && (
          <View style={[styles.segment, {flex: agentHandledCount}]} />
        )}
        {(teamCount > 0 || conversationCount === 0) && (
          <View
            style={[styles.segment, styles.dimmed, {flex: teamCount || 1}]}
          />
        )}
      </View>
      {conversationCount === 0 ? (
        <ThemedText variant="small" color="onPrimary">
          {t('count.empty')}
        </ThemedText>
      ) : (
        <View style={styles.legend}>
          <View style={styles.agentLegend}>
            <MaterialIcon name="creation" size={14} color="onPrimary" />
            <ThemedText variant="small" color="onPrimary">
              {t('count.agent', {number: formatNumber(agentHandledCount)})}
            </ThemedText>
          </View>
          <ThemedText variant="small" color="onPrimary">
            {t('count.team', {number: formatNumber(teamCount)})}
          </ThemedText>
        </View>
      )}
    </Gradient>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.lg,
    paddingTop: SPACING_SCALE.md,
    borderRadius: RADII.dialog,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING_SCALE.sm,
  },
  bar: {flexDirection: 'row', gap: SPACING_SCALE.xs},
  segment: {
    minWidth: 6,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
  dimmed: {opacity: 0.4},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.md,
  },
  agentLegend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
  },
}));
