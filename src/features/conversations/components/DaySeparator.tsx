import {memo} from 'react';
import {useFormatters, useNow} from '@shared/hooks';
import {ThreadCaption} from './ThreadCaption';

interface DaySeparatorProps {
  date: string;
}

export const DaySeparator = memo(({date}: DaySeparatorProps) => {
  const {formatRelativeDay} = useFormatters();
  const now = useNow();

  return (
    <ThreadCaption role="heading">{formatRelativeDay(date, now)}</ThreadCaption>
  );
});
