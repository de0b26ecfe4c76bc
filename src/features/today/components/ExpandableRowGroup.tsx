import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RowGroup, TextButton, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {COLLAPSED_ROW_COUNT} from '../today.config';

interface ExpandableRowGroupProps {
  /** The number of items on the server, which lists only the latest. */
  totalCount?: number;
  children: ReactElement[];
}

export function ExpandableRowGroup({
  children: rows,
  totalCount = rows.length,
}: ExpandableRowGroupProps) {
  const {t} = useTranslation('today');
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsibleCount = rows.length - COLLAPSED_ROW_COUNT;

  return (
    <RowGroup>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {isExpanded && totalCount > rows.length && (
        <ThemedText
          variant="small"
          color="textSecondary"
          align="center"
          style={styles.limitNote}>
          {t('list.truncated', {shownCount: rows.length, totalCount})}
        </ThemedText>
      )}
      {collapsibleCount > 0 && (
        <TextButton
          textVariant="small"
          label={
            isExpanded
              ? t('list.showLess')
              : t('list.showMore', {hiddenCount: collapsibleCount})
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  limitNote: {padding: SPACING_SCALE.md},
});
