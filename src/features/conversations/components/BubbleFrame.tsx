import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MessageSender} from '@core/api/generatedApi';
import {ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook, useTheme} from '@shared/theme';
import {BUBBLE_COLORS} from '../conversations.config';
import {RowHighlight} from './RowHighlight';

interface BubbleFrameProps {
  sender: MessageSender;
  isHighlighted?: boolean;
  reaction?: string | null;
  /** Shown under the bubble. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The position, shape and color of a stored or queued message. */
export function BubbleFrame({
  sender,
  isHighlighted = false,
  reaction,
  footer,
  children,
}: BubbleFrameProps) {
  const styles = useStyles();
  const {t} = useTranslation('conversations');
  const {colors} = useTheme();
  const isIncoming = sender === 'client';

  return (
    <View
      testID={isHighlighted ? 'highlighted-message' : undefined}
      style={[
        styles.row,
        isIncoming ? styles.incomingRow : styles.outgoingRow,
      ]}>
      {isHighlighted && <RowHighlight />}
      <View
        style={[
          styles.bubble,
          isIncoming ? styles.incomingBubble : styles.outgoingBubble,
          {backgroundColor: colors[BUBBLE_COLORS[sender].background]},
        ]}>
        {children}
      </View>
      {reaction ? (
        <View
          accessible
          role="img"
          aria-label={t('message.reaction', {reaction})}
          style={styles.reaction}>
          <ThemedText variant="small">{reaction}</ThemedText>
        </View>
      ) : null}
      {footer}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {paddingHorizontal: SPACING_SCALE.lg, paddingVertical: SPACING_SCALE.xs},
  incomingRow: {alignItems: 'flex-start'},
  outgoingRow: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '80%',
    gap: SPACING_SCALE.xxs,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: RADII.bubble,
  },
  incomingBubble: {borderBottomLeftRadius: RADII.bubbleCorner},
  outgoingBubble: {borderBottomRightRadius: RADII.bubbleCorner},
  reaction: {
    marginTop: -6,
    marginHorizontal: SPACING_SCALE.md,
    paddingHorizontal: 6,
    paddingVertical: SPACING_SCALE.xxs,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.page,
    backgroundColor: colors.card,
  },
}));
