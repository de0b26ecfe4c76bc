import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, DateTimePickerOverlay, ListRow} from '@shared/components';

interface SummaryTimeRowProps {
  /** "HH:mm" in the business's timezone. */
  value: string;
  disabled: boolean;
  onChange: (value: string) => void;
}

export function SummaryTimeRow({
  value,
  disabled,
  onChange,
}: SummaryTimeRowProps) {
  const {t} = useTranslation('settings');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('notifications.summaryTime');

  return (
    <>
      <ListRow
        icon="alarm"
        title={title}
        trailing={
          <Chip
            label={value}
            aria-label={`${title}, ${value}`}
            disabled={disabled}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <DateTimePickerOverlay
          mode="time"
          label={title}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
