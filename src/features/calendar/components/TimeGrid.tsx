import {useDeferredValue, useMemo, useState} from 'react';
import {Animated, ScrollView, StyleSheet, View} from 'react-native';

import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';

import {GRID_LAYOUT, GRID_VIEWS} from '../calendar.config';
import type {ScrollRequest} from '../hooks/useCalendarSelection';
import {useGridScroll} from '../hooks/useGridScroll';
import {useGridSize} from '../hooks/useGridSize';
import type {Schedule} from '../hooks/useSchedule';
import {buildColumn} from '../services/columnLayout';
import {fitColumns, fitTimeAxis} from '../services/gridMetrics';
import type {PeriodOffset} from '../services/periods';
import {ColumnScroller} from './ColumnScroller';
import {CurrentTimeLine} from './CurrentTimeLine';
import {GridBackground} from './GridBackground';
import {GridColumn} from './GridColumn';
import {HourGutter} from './HourGutter';
import {ProfessionalColumnHeaders} from './ProfessionalColumnHeaders';
import {SwipeArea} from './SwipeArea';

interface TimeGridProps {
  /** Day has a column per professional. Week has a column per day, for one professional. */
  view: 'day' | 'week';
  schedule: Schedule;
  scrollRequest: ScrollRequest;
  onSwipe: (offset: PeriodOffset) => void;
}

export function TimeGrid({
  view,
  schedule,
  scrollRequest,
  onSwipe,
}: TimeGridProps) {
  const {dates, professionals, entries, isLoaded} = schedule;
  const columns = useMemo(
    () =>
      dates.flatMap(date =>
        professionals.map(professional =>
          buildColumn(date, professional, entries),
        ),
      ),
    [dates, entries, professionals],
  );
  const {availableWidth, scale} = useGridSize();
  const {hourHeight, slotMinutes, rightPadding} = GRID_VIEWS[view];
  const minColumnWidth =
    view === 'day' ? GRID_LAYOUT.minProfessionalColumnWidth * scale : 0;
  const {columnWidth, isScrollable} = fitColumns(
    columns.length,
    availableWidth - rightPadding,
    minColumnWidth,
  );
  const axis = useMemo(
    () => fitTimeAxis(columns, hourHeight, scale),
    [columns, hourHeight, scale],
  );
  const scrollProps = useGridScroll({
    view,
    columns,
    axis,
    scrollRequest,
    isLoaded,
  });
  const [scrollX] = useState(() => new Animated.Value(0));

  // A busy day has hundreds of blocks, so the columns past the screen's edge mount in a later render.
  const shouldMountAllColumns = useDeferredValue(isLoaded, false);
  const mountedColumns = shouldMountAllColumns
    ? columns
    : columns.slice(0, Math.ceil(availableWidth / columnWidth));

  const grid = (
    <View
      style={[
        styles.columns,
        {minWidth: columns.length * columnWidth + rightPadding},
      ]}>
      <GridBackground columns={columns} columnWidth={columnWidth} axis={axis} />
      <CurrentTimeLine
        columns={columns}
        columnWidth={columnWidth}
        axis={axis}
      />
      {/* Index keys reuse each column's native views when the date changes. */}
      {isLoaded &&
        mountedColumns.map((column, index) => (
          <GridColumn
            key={index}
            column={column}
            width={columnWidth}
            axis={axis}
            slotMinutes={slotMinutes}
            scale={scale}
          />
        ))}
    </View>
  );

  return (
    <>
      {view === 'day' && (
        <ProfessionalColumnHeaders
          columns={columns}
          columnWidth={columnWidth}
          scrollX={scrollX}
        />
      )}
      <ScrollView
        {...scrollProps}
        testID="time-grid"
        contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <HourGutter axis={axis} />
          {isScrollable ? (
            <ColumnScroller
              columns={columns}
              scrollRequest={scrollRequest}
              columnWidth={columnWidth}
              scrollX={scrollX}>
              {grid}
            </ColumnScroller>
          ) : (
            <SwipeArea
              testID="period-swipe"
              style={styles.swipeArea}
              onSwipe={onSwipe}>
              {grid}
            </SwipeArea>
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: GRID_LAYOUT.topPadding,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  row: {flexDirection: 'row'},
  swipeArea: {flex: 1},
  columns: {flexGrow: 1, flexDirection: 'row'},
});
