import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MaterialIcon, ThemedText} from '@shared/components';
import {useBusiness, useFormatters} from '@shared/hooks';

import {GRID_LAYOUT} from '../calendar.config';
import {positionEntries} from '../services/columnLayout';
import type {Column, PositionedEntry} from '../services/columnLayout';
import {getFreeSlots} from '../services/freeSlots';
import {getSpanFrame} from '../services/timeAxis';
import type {TimeAxis} from '../services/timeAxis';
import {findSkippedSpan, formatMinuteOfDay} from '../services/wallClock';
import {BlockedSlot} from './BlockedSlot';
import {BookingBlock} from './BookingBlock';
import {FreeSlot} from './FreeSlot';

interface GridColumnProps {
  column: Column;
  width: number;
  axis: TimeAxis;
  slotMinutes: number;
  /** The font scale that `axis` includes. */
  scale: number;
}

export const GridColumn = memo(function GridColumnContent({
  column,
  width,
  axis,
  slotMinutes,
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
    ? getFreeSlots(occupiedSpans, slotMinutes, axis)
    : [];

  const renderEntry = ({entry, laneIndex, laneCount}: PositionedEntry) => {
    const {blockInset} = GRID_LAYOUT;
    const frame = getSpanFrame(entry, axis);
    const height = frame.height - blockInset;
    const laneWidth = width / laneCount;
    const style = [
      styles.entry,
      {
        top: frame.top + blockInset,
        height,
        left: laneIndex * laneWidth + blockInset,
        width: laneWidth - 2 * blockInset,
      },
    ];

    return entry.kind === 'booking' ? (
      <BookingBlock
        key={entry.id}
        entry={entry}
        width={laneWidth / scale}
        height={height / scale}
        style={style}
      />
    ) : (
      <BlockedSlot
        key={entry.id}
        entry={entry}
        professionalName={professional.name}
        width={laneWidth}
        height={height}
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
            style={getSpanFrame(slot, axis)}
          />
        );
      })}
      {skippedSpan && (
        <View
          accessible
          aria-label={t('clocksGoForward')}
          style={[styles.skippedSpan, getSpanFrame(skippedSpan, axis)]}>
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
