import {useState} from 'react';
import {
  ListRow,
  OptionSheet,
  type MaterialIconName,
  type SheetOption,
} from '@shared/components';

interface OptionRowProps<Value extends string> {
  icon: MaterialIconName;
  title: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value extends string>({
  icon,
  title,
  options,
  selectedValue,
  onSelect,
}: OptionRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(({value}) => value === selectedValue);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title={title}
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
