import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {
  BOOKING_STATUS_PRESENTATION,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {useBusiness, useFormatters} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';

import {
  BLOCK_HIT_SLOP,
  GRID_LAYOUT,
  NARROW_COLUMN_MAX_FONT_SCALE,
} from '../calendar.config';
import {useCalendarActions} from '../hooks/useCalendarActions';
import type {BookingEntry} from '../services/entries';
import {formatMinuteOfDay, getCachedWallClockTime} from '../services/wallClock';

const THREE_LINE_HEIGHTS = {narrow: 42, regular: 54};
const MAX_ONE_LINE_NAME_HEIGHT = 72;
/** Below this width the longest status label needs a smaller font. */
const MIN_FULL_SIZE_STATUS_WIDTH = 100;

interface BookingBlockProps {
  entry: BookingEntry;
  /** The size at a font scale of 1, which decides how much text fits. */
  width: number;
  height: number;
  style: StyleProp<ViewStyle>;
}

/** An arrow marks a booking that crosses midnight. */
function getShortTime(
  entry: BookingEntry,
  startTime: string,
  endTime: string,
): string {
  if (entry.startsOnEarlierDay) {
    return `→${endTime}`;
  }
  return entry.endsOnLaterDay ? `${startTime}→` : startTime;
}

export function BookingBlock({entry, width, height, style}: BookingBlockProps) {
  const {t} = useTranslation(['calendar', 'components']);
  const {tones} = useTheme();
  const {timezone} = useBusiness();
  const {formatDate} = useFormatters();
  const {openBooking} = useCalendarActions();
  const {booking} = entry;
  const {tone, icon} = BOOKING_STATUS_PRESENTATION[booking.status];

  const isNarrow = width < GRID_LAYOUT.regularColumnWidth;
  const isWide = width >= GRID_LAYOUT.wideColumnWidth;
  const hasStatusLine =
    height >= THREE_LINE_HEIGHTS[isNarrow ? 'narrow' : 'regular'];
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: isNarrow
      ? NARROW_COLUMN_MAX_FONT_SCALE
      : FIXED_CONTAINER_MAX_FONT_SCALE,
  };

  const name = getAttendeeName(booking);
  const status = t(`components:bookingStatus.${booking.status}`);
  const start = getCachedWallClockTime(booking.start, timezone);
  const end = getCachedWallClockTime(booking.end, timezone);
  const startTime = formatMinuteOfDay(start.minute);
  const endTime = formatMinuteOfDay(end.minute);
  const timeRange = `${startTime} – ${endTime}`;
  const isAgentBooking = booking.createdBy === 'agent';
  const labelParts = [
    name,
    formatDate(start.date),
    timeRange,
    booking.professional.name,
    status,
    isAgentBooking && t('bookedByAgent'),
  ];

  const statusIcon = <MaterialIcon name={icon} size={11} tone={tone} />;
  const agentIcon = isAgentBooking && (
    <MaterialIcon name="creation" size={11} tone="agent" />
  );

  return (
    <FeedbackPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      hitSlop={BLOCK_HIT_SLOP}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        {
          backgroundColor: tones[tone].background,
          borderColor: tones[tone].border,
        },
        style,
      ]}
      onPress={() => openBooking(booking.id)}>
      <View style={[styles.line, isNarrow && styles.narrowLine]}>
        <ThemedText
          {...textProps}
          variant="caption"
          tone={tone}
          tabular={!isNarrow}
          style={[styles.text, isNarrow && styles.narrowTime]}>
          {isWide ? timeRange : getShortTime(entry, startTime, endTime)}
        </ThemedText>
        {!hasStatusLine && statusIcon}
        {!isNarrow && agentIcon}
      </View>
      <View style={[styles.line, isNarrow && styles.narrowLine]}>
        <ThemedText
          {...textProps}
          variant={isNarrow ? 'tag' : 'small'}
          weight="semibold"
          numberOfLines={!isNarrow && height > MAX_ONE_LINE_NAME_HEIGHT ? 2 : 1}
          style={[styles.text, isNarrow ? styles.narrowName : styles.name]}>
          {isNarrow ? getShortName(name) : name}
          {isWide && booking.service ? (
            <ThemedText
              variant="small"
              color="textSecondary"
              style={styles.name}>{` · ${booking.service}`}</ThemedText>
          ) : null}
        </ThemedText>
        {isNarrow && !hasStatusLine && agentIcon}
      </View>
      {hasStatusLine && (
        <View style={styles.line}>
          {statusIcon}
          {isNarrow ? (
            agentIcon
          ) : (
            <ThemedText
              {...textProps}
              variant="caption"
              tone={tone}
              style={[
                styles.text,
                width < MIN_FULL_SIZE_STATUS_WIDTH && styles.compactStatus,
              ]}>
              {status}
            </ThemedText>
          )}
        </View>
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: 1,
    overflow: 'hidden',
    paddingLeft: 6,
    paddingRight: SPACING_SCALE.xs,
    paddingTop: SPACING_SCALE.xs,
    borderWidth: 1,
    borderRadius: RADII.block,
  },
  narrowBlock: {
    gap: 0,
    paddingLeft: 3,
    paddingRight: 0,
    paddingTop: SPACING_SCALE.xxs,
    borderWidth: 0,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 3},
  narrowLine: {gap: 1},
  text: {flexShrink: 1},
  name: {lineHeight: 15, letterSpacing: -0.2},
  narrowTime: {fontSize: 10, lineHeight: 12, letterSpacing: -0.2},
  narrowName: {letterSpacing: -0.3},
  compactStatus: {fontSize: 10, letterSpacing: -0.3},
});
