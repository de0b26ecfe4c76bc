import {fireEvent, render, screen} from '@testing-library/react-native';

import {
  Avatar,
  Chip,
  CountBadge,
  PillButton,
  SegmentedControl,
  SwitchRow,
} from '@shared/components';

describe('PillButton', () => {
  it('calls onPress', () => {
    const onPress = jest.fn();
    render(<PillButton label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores presses while loading', () => {
    const onPress = jest.fn();
    render(<PillButton label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SegmentedControl', () => {
  const options = [
    {value: 'day', label: 'Day'},
    {value: 'week', label: 'Week'},
  ];

  it('exposes the selected option', () => {
    render(
      <SegmentedControl options={options} value="week" onChange={jest.fn()} />,
    );

    expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Week');
  });

  it('reports the pressed option', () => {
    const onChange = jest.fn();
    render(
      <SegmentedControl options={options} value="week" onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole('tab', {name: 'Day'}));

    expect(onChange).toHaveBeenCalledWith('day');
  });
});

describe('Chip', () => {
  it('exposes its selected state', () => {
    render(<Chip label="Waiting" isSelected />);

    expect(screen.getByRole('button', {name: 'Waiting'})).toBeSelected();
  });
});

describe('SwitchRow', () => {
  it('reports a change of the switch labelled by its title', () => {
    const onValueChange = jest.fn();
    render(
      <SwitchRow title="All day" value={false} onValueChange={onValueChange} />,
    );

    fireEvent(
      screen.getByRole('switch', {name: 'All day'}),
      'valueChange',
      true,
    );

    expect(onValueChange).toHaveBeenCalledWith(true);
  });
});

describe('CountBadge', () => {
  it('caps the count at 99+', () => {
    render(<CountBadge count={100} />);

    expect(screen.getByText('99+')).toBeOnTheScreen();
  });

  it('renders nothing for zero', () => {
    render(<CountBadge count={0} />);

    expect(screen.toJSON()).toBeNull();
  });
});

describe('Avatar', () => {
  it('names the channel for screen readers', () => {
    render(<Avatar name="Marina Costa" channel="instagram" />);

    expect(screen.getByLabelText('Instagram')).toBeOnTheScreen();
  });
});
