import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {Chip, ChipRow, useChipScroll} from '@shared/components';

function Filters({selectedKey}: {selectedKey?: string}) {
  const {rowRef, recordChipOffset} = useChipScroll(selectedKey);
  return (
    <ChipRow ref={rowRef}>
      <Chip
        label="Closed"
        onLayout={event => recordChipOffset('closed', event)}
      />
    </ChipRow>
  );
}

it('scrolls to a chip when it becomes the anchor', () => {
  render(<Filters />);
  fireEvent(screen.getByRole('button'), 'layout', {
    nativeEvent: {layout: {x: 386}},
  });

  screen.rerender(<Filters selectedKey="closed" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({x: 300}),
  );
});
