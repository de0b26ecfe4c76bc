import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MaterialIcon, ThemedText} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {useBusiness, useFormatters} from '@shared/hooks';

import {GRID_LAYOUT} from '../calendar.config';
import {getFreeSlots, positionEntries} from '../services/columnLayout';
import type {Column, PositionedEntry} from '../services/columnLayout';
import {
  convertMinutesToPoints,
  getSlotMinutes,
  getSpanFrame,
} from '../services/gridMetrics';
import {findSkippedSpan, formatMinuteOfDay} from '../services/wallClock';
import {BlockedSlot} from './BlockedSlot';
import {BookingBlock} from './BookingBlock';
import {FreeSlot} from './FreeSlot';

const BLOCK_INSET = 1;

interface GridColumnProps {
  column: Column;
  width: number;
  hourHeight: number;
  /** The font scale that `hourHeight` includes. */
  scale: number;
}

export const GridColumn = memo(function GridColumnContent({
  column,
  width,
  hourHeight,
  scale,
}: GridColumnProps) {
  const {t} = useTranslation('calendar');
  const {timezone} = useBusiness();
  const {formatDate} = useFormatters();
  const {date, professional, entries} = column;
  const formattedDate = formatDate(date);
  const skippedSpan = findSkippedSpan(date, timezone);
  const occupiedSpans = skippedSpan ? [...entries, skippedSpan] : entries;
  const freeSlots = professional.active
    ? getFreeSlots(occupiedSpans, getSlotMinutes(hourHeight))
    : [];

  const renderEntry = (position: PositionedEntry) => {
    const {entry, laneIndex, laneCount, freeMinutesAfter} = position;
    const frame = getSpanFrame(position, hourHeight);
    const height = frame.height - BLOCK_INSET;
    const laneWidth = width / laneCount;
    const style = [
      styles.entry,
      {
        top: frame.top + BLOCK_INSET,
        height,
        left: laneIndex * laneWidth + BLOCK_INSET,
        width: laneWidth - 2 * BLOCK_INSET,
      },
    ];
    // A short block extends its touch target over free time, never over the next block.
    const missingHeight = Math.max(CONTROL_SIZES.touchTarget - height, 0);
    const hitSlop = {
      bottom: Math.min(
        missingHeight,
        convertMinutesToPoints(freeMinutesAfter, hourHeight),
      ),
    };

    return entry.kind === 'booking' ? (
      <BookingBlock
        key={entry.id}
        entry={entry}
        width={laneWidth / scale}
        height={height / scale}
        hitSlop={hitSlop}
        style={style}
      />
    ) : (
      <BlockedSlot
        key={entry.id}
        entry={entry}
        professionalName={professional.name}
        width={laneWidth}
        height={height}
        hitSlop={hitSlop}
        style={style}
      />
    );
  };

  return (
    <View style={{width}}>
      {freeSlots.map(slot => {
        const startTime = formatMinuteOfDay(slot.startMinute);
        return (
          <FreeSlot
            key={startTime}
            date={date}
            startTime={startTime}
            professionalId={professional.id}
            label={t('bookSlot', {
              date: formattedDate,
              time: startTime,
              professional: professional.name,
            })}
            style={getSpanFrame(slot, hourHeight)}
          />
        );
      })}
      {skippedSpan && (
        <View
          accessible
          aria-label={t('clocksGoForward')}
          style={[styles.skippedSpan, getSpanFrame(skippedSpan, hourHeight)]}>
          <MaterialIcon name="clock-fast" size={16} color="textSecondary" />
          {width >= GRID_LAYOUT.regularColumnWidth && (
            <ThemedText variant="caption" color="textSecondary" align="center">
              {t('clocksGoForward')}
            </ThemedText>
          )}
        </View>
      )}
      {positionEntries(entries).map(renderEntry)}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: {position: 'absolute'},
  skippedSpan: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
