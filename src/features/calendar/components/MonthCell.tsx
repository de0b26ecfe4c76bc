import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  FeedbackPressable,
  MaterialIcon,
  ShimmerBlock,
  ThemedText,
} from '@shared/components';
import type {MaterialIconName} from '@shared/components';
import {BOOKING_STATUS_PRESENTATION, SPACING_SCALE} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {getAttendeeName, getShortName} from '@shared/utils/personNames';

import {NARROW_COLUMN_MAX_FONT_SCALE} from '../calendar.config';
import {useCalendarActions} from '../hooks/useCalendarActions';
import {isBookingEntry} from '../services/entries';
import type {CalendarEntry} from '../services/entries';
import {WHOLE_DAY} from '../services/wallClock';
import {DayNumber} from './DayNumber';
import type {DayEmphasis} from './DayNumber';

const MAX_LABEL_COUNT = 2;
const LABEL_HEIGHT = 16;
const LABEL_RADIUS = 5;

interface MonthCellProps {
  date: string;
  emphasis: DayEmphasis;
  entries: CalendarEntry[];
  isLoading: boolean;
}

function isWholeDay({startMinute, endMinute}: CalendarEntry): boolean {
  return (
    startMinute === WHOLE_DAY.startMinute && endMinute === WHOLE_DAY.endMinute
  );
}

function getLabel(entry: CalendarEntry): {
  text: string | null;
  tone: Tone;
  icon: MaterialIconName | null;
} {
  if (entry.kind === 'timeBlock') {
    return {text: entry.timeBlock.note, tone: 'neutral', icon: 'lock-outline'};
  }
  const {booking} = entry;
  const {tone, icon} = BOOKING_STATUS_PRESENTATION[booking.status];
  return {
    text: getShortName(getAttendeeName(booking)),
    tone,
    icon: booking.status === 'scheduled' ? null : icon,
  };
}

function EntryLabel({entry}: {entry: CalendarEntry}) {
  const {t} = useTranslation('calendar');
  const {tones} = useTheme();
  const {text, tone, icon} = getLabel(entry);

  return (
    <View style={[styles.label, {backgroundColor: tones[tone].background}]}>
      <ThemedText
        variant="tag"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
        style={styles.labelText}>
        {text ?? t('timeBlock.blocked')}
      </ThemedText>
      {icon && (
        <MaterialIcon name={icon} size={9} tone={tone} style={styles.badge} />
      )}
    </View>
  );
}

/** A press starts a booking, and a long press opens the Day view. */
export function MonthCell({
  date,
  emphasis,
  entries,
  isLoading,
}: MonthCellProps) {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {startBooking, openDay} = useCalendarActions();
  const labelledEntries = entries.filter(
    entry => isBookingEntry(entry) || isWholeDay(entry),
  );
  const overflowCount = labelledEntries.length - MAX_LABEL_COUNT;
  const bookingCount = entries.filter(isBookingEntry).length;

  return (
    <FeedbackPressable
      aria-label={t('bookDay', {date: formatDate(date)})}
      aria-valuetext={t('bookingCount', {count: bookingCount})}
      accessibilityActions={[{name: 'showDay', label: t('showDay')}]}
      style={styles.cell}
      onPress={() => startBooking({date})}
      onLongPress={() => openDay(date)}
      onAccessibilityAction={() => openDay(date)}>
      <View style={styles.day}>
        <DayNumber date={date} emphasis={emphasis} />
      </View>
      {isLoading &&
        Array.from({length: MAX_LABEL_COUNT}, (_, index) => (
          <ShimmerBlock
            key={index}
            height={LABEL_HEIGHT}
            borderRadius={LABEL_RADIUS}
          />
        ))}
      {labelledEntries.slice(0, MAX_LABEL_COUNT).map(entry => (
        <EntryLabel key={entry.id} entry={entry} />
      ))}
      {overflowCount > 0 && (
        <ThemedText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}>
          +{overflowCount}
        </ThemedText>
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: SPACING_SCALE.xxs,
    paddingHorizontal: 1,
    paddingTop: 6,
    paddingBottom: SPACING_SCALE.xxs,
  },
  day: {alignItems: 'center'},
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 3,
    paddingVertical: 1,
    borderRadius: LABEL_RADIUS,
  },
  // On the label's corner, the icon takes no width from the name.
  badge: {position: 'absolute', top: -2.5, right: -1},
  labelText: {flex: 1, fontSize: 10, letterSpacing: -0.2},
});
