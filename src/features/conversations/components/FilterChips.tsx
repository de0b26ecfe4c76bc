import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConversationFilter} from '@core/api/generatedApi';
import {Chip, ChipRow, useChipScroll} from '@shared/components';
import {CONVERSATION_FILTERS} from '../conversations.config';
import {useWaitingCount} from '../hooks/useWaitingCount';

interface FilterChipsProps {
  selectedFilter: ConversationFilter;
  onSelect: (filter: ConversationFilter) => void;
}

export const FilterChips = memo(
  ({selectedFilter, onSelect}: FilterChipsProps) => {
    const {t} = useTranslation('conversations');
    const waitingCount = useWaitingCount();
    const {rowRef, recordChipOffset} = useChipScroll(selectedFilter);

    return (
      <ChipRow ref={rowRef}>
        {CONVERSATION_FILTERS.map(filter => {
          const label = t(`list.filters.${filter}`);
          const hasCount = filter === 'waiting' && waitingCount > 0;
          return (
            <Chip
              key={filter}
              label={hasCount ? `${label} ${waitingCount}` : label}
              isSelected={filter === selectedFilter}
              onLayout={event => recordChipOffset(filter, event)}
              onPress={() => onSelect(filter)}
            />
          );
        })}
      </ChipRow>
    );
  },
);
