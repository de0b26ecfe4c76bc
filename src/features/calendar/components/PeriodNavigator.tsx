import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  DateTimePickerOverlay,
  FeedbackPressable,
  IconButton,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, TYPOGRAPHY} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {shiftPeriod} from '../services/periods';
import type {CalendarView} from '../services/periods';

const ARROW_WIDTH = 28;
const ARROW_HIT_SLOP = (CONTROL_SIZES.touchTarget - ARROW_WIDTH) / 2;
/** The header's padding, actions and arrows. */
const RESERVED_HEADER_WIDTH = 220;
const AVERAGE_CHARACTER_WIDTH = TYPOGRAPHY.header.fontSize * 0.6;

interface PeriodNavigatorProps {
  view: CalendarView;
  date: string;
  onDateChange: (date: string) => void;
}

/** The month title, which opens a date picker, between the previous and next actions. */
export function PeriodNavigator({
  view,
  date,
  onDateChange,
}: PeriodNavigatorProps) {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {width} = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fullTitle = formatDate(date, 'month');
  const fitsFullTitle =
    fullTitle.length * AVERAGE_CHARACTER_WIDTH <= width - RESERVED_HEADER_WIDTH;
  const arrowProps = {
    color: 'textSecondary',
    iconSize: 22,
    hitSlop: ARROW_HIT_SLOP,
    style: styles.arrow,
  } as const;

  return (
    <View style={styles.navigator}>
      <IconButton
        {...arrowProps}
        icon="chevron-left"
        label={t(`previous.${view}`)}
        onPress={() => onDateChange(shiftPeriod(view, date, -1))}
      />
      <FeedbackPressable
        accessibilityHint={t('goToDate')}
        style={styles.title}
        onPress={() => setIsPickerOpen(true)}>
        <ThemedText
          variant="header"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit>
          {fitsFullTitle ? fullTitle : formatDate(date, 'shortMonth')}
        </ThemedText>
      </FeedbackPressable>
      <IconButton
        {...arrowProps}
        icon="chevron-right"
        label={t(`next.${view}`)}
        onPress={() => onDateChange(shiftPeriod(view, date, 1))}
      />
      {isPickerOpen && (
        <DateTimePickerOverlay
          mode="date"
          label={t('goToDate')}
          value={date}
          onChange={onDateChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrow: {zIndex: 1, width: ARROW_WIDTH},
  title: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
});
