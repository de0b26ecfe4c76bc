import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {
  DateField,
  SearchField,
  SelectField,
  TextButton,
  TextField,
  TimeField,
} from '@shared/components';

import {renderWithProviders} from '../../support';
import {pickDateOrTime, pickOption} from '../../support/pickers';

const OPTIONS = [
  {value: 'cleaning', label: 'Cleaning'},
  {value: 'whitening', label: 'Whitening'},
];

function ServiceField({onChange}: {onChange: (value: string | null) => void}) {
  const [value, setValue] = useState<string | null>('cleaning');
  const handleChange = (nextValue: string | null) => {
    setValue(nextValue);
    onChange(nextValue);
  };
  return (
    <>
      <SelectField
        label="Service"
        placeholder="None"
        options={OPTIONS}
        value={value}
        onChange={handleChange}
      />
      <TextButton label="Prefill" onPress={() => setValue('whitening')} />
    </>
  );
}

describe('TextField', () => {
  it('replaces the hint with the error', async () => {
    await renderWithProviders(
      <TextField label="Phone" hint="With area code" error="Enter a phone" />,
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a phone');
    expect(screen.queryByText('With area code')).toBeNull();
  });

  it('announces the error to a screen reader', async () => {
    await renderWithProviders(<TextField label="Name" error="Enter a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter a name',
    );
  });
});

describe('SearchField', () => {
  it('clears the text', async () => {
    const onChangeText = jest.fn();
    await renderWithProviders(
      <SearchField
        value="mari"
        placeholder="Search"
        onChangeText={onChangeText}
      />,
    );

    fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('SelectField', () => {
  it('reports the chosen option once', async () => {
    const onChange = jest.fn();
    await renderWithProviders(<ServiceField onChange={onChange} />);

    pickOption('Service', 'whitening');

    expect(onChange.mock.calls).toEqual([['whitening']]);
  });

  it('reports null when the placeholder is chosen', async () => {
    const onChange = jest.fn();
    await renderWithProviders(<ServiceField onChange={onChange} />);

    pickOption('Service', '');

    expect(onChange.mock.calls).toEqual([[null]]);
  });

  it('does not report a value that its parent set', async () => {
    const onChange = jest.fn();
    await renderWithProviders(<ServiceField onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', {name: 'Prefill'}));

    expect(screen.getByRole('combobox')).toHaveAccessibilityValue({
      text: 'Whitening',
    });
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DateField', () => {
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'does not shift the date for a business in %s',
    async timezone => {
      await renderWithProviders(
        <DateField label="Date" value="2027-01-11" onChange={jest.fn()} />,
        {business: {timezone}},
      );

      expect(screen.getByText('Mon 11 Jan')).toBeOnTheScreen();
    },
  );

  it('reports the confirmed date', async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <DateField label="Date" value="2027-01-11" onChange={onChange} />,
    );

    pickDateOrTime('Date', '2027-02-01');

    expect(onChange.mock.calls).toEqual([['2027-02-01']]);
  });
});

describe('TimeField', () => {
  it('reports the confirmed time', async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <TimeField label="Start" value="10:00" onChange={onChange} />,
    );

    pickDateOrTime('Start', '11:30');

    expect(onChange.mock.calls).toEqual([['11:30']]);
  });
});
