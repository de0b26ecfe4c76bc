import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {
  BottomSheet,
  ConfirmationDialog,
  OptionSheet,
  OverlayBoundary,
  TextButton,
  ThemedText,
  TOAST_DURATIONS_MS,
  useNestedConfirmation,
  useToast,
} from '@shared/components';

import {advanceTime, renderWithProviders} from '../../support';

const OPTIONS = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

function AppearanceSheet({onSelect = jest.fn(), onHidden = jest.fn()}) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Appearance"
      options={OPTIONS}
      selectedValue="light"
      onSelect={onSelect}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    />
  );
}

function EditorSheet({hasUnsavedInput = false, onHidden = jest.fn()}) {
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const {requestConfirmation, dialogProps} = useNestedConfirmation(closeSheet);
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Edit client"
      onClose={hasUnsavedInput ? requestConfirmation : closeSheet}
      onHidden={() => onHidden('sheet')}>
      <TextButton label="Reset" onPress={requestConfirmation} />
      <ConfirmationDialog
        {...dialogProps}
        title="Discard changes?"
        confirmLabel="Discard"
        onHidden={() => onHidden('dialog')}
      />
    </BottomSheet>
  );
}

function SaveButton() {
  const showToast = useToast();
  return <TextButton label="Save" onPress={() => showToast('Saved')} />;
}

describe('OptionSheet', () => {
  it('checks the selected option', async () => {
    await renderWithProviders(<AppearanceSheet />);

    expect(screen.getByRole('radio', {name: 'Light'})).toBeChecked();
  });

  it('reports the pressed option and closes', async () => {
    const onSelect = jest.fn();
    await renderWithProviders(<AppearanceSheet onSelect={onSelect} />);

    fireEvent.press(screen.getByRole('radio', {name: 'Dark'}));

    expect(onSelect).toHaveBeenCalledWith('dark');
    expect(screen.queryByText('Appearance')).toBeNull();
  });

  it("closes on Android's back button", async () => {
    await renderWithProviders(<AppearanceSheet />);

    fireEvent(screen.getByText('Appearance'), 'requestClose');

    expect(screen.queryByText('Appearance')).toBeNull();
  });

  it('calls onHidden once after closing', async () => {
    const onHidden = jest.fn();
    await renderWithProviders(<AppearanceSheet onHidden={onHidden} />);

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});

describe('when another screen opens', () => {
  it('closes a sheet', async () => {
    const {navigation} = await renderWithProviders(<AppearanceSheet />);

    act(() => navigation.navigate('Settings'));

    expect(
      screen.queryByText('Appearance', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('dismisses a nested dialog and then its sheet', async () => {
    const onHidden = jest.fn();
    const {navigation} = await renderWithProviders(
      <EditorSheet onHidden={onHidden} />,
    );
    fireEvent.press(screen.getByRole('button', {name: 'Reset'}));

    act(() => navigation.navigate('Settings'));

    expect(onHidden.mock.calls).toEqual([['dialog'], ['sheet']]);
  });

  it('leaves nested overlays closed after going back', async () => {
    const {navigation} = await renderWithProviders(<EditorSheet />);
    fireEvent.press(screen.getByRole('button', {name: 'Reset'}));

    act(() => navigation.navigate('Settings'));
    act(() => navigation.goBack());

    expect(screen.queryByText('Edit client')).toBeNull();
  });

  it('hides a sheet that has unsaved input', async () => {
    const {navigation} = await renderWithProviders(
      <EditorSheet hasUnsavedInput />,
    );

    act(() => navigation.navigate('Settings'));

    expect(
      screen.queryByText(/Edit client|Discard changes/, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it('asks about the unsaved input after going back', async () => {
    const {navigation} = await renderWithProviders(
      <EditorSheet hasUnsavedInput />,
    );

    act(() => navigation.navigate('Settings'));
    act(() => navigation.goBack());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('when the id of an OverlayBoundary changes', () => {
  function LinkedScreen({onHidden = jest.fn()}) {
    const [id, setId] = useState('first');
    return (
      <>
        <TextButton label="Open link" onPress={() => setId('second')} />
        <OverlayBoundary id={id}>
          {shownId =>
            shownId === 'first' ? (
              <EditorSheet onHidden={onHidden} />
            ) : (
              <ThemedText>{shownId}</ThemedText>
            )
          }
        </OverlayBoundary>
      </>
    );
  }

  function openLinkOverNestedOverlays() {
    fireEvent.press(screen.getByRole('button', {name: 'Reset'}));
    fireEvent.press(
      screen.getByText('Open link', {includeHiddenElements: true}),
    );
  }

  it('dismisses a nested dialog and then its sheet', async () => {
    const onHidden = jest.fn();
    await renderWithProviders(<LinkedScreen onHidden={onHidden} />);

    openLinkOverNestedOverlays();

    expect(onHidden.mock.calls).toEqual([['dialog'], ['sheet']]);
  });

  it('shows the content of the new id', async () => {
    await renderWithProviders(<LinkedScreen />);

    openLinkOverNestedOverlays();

    expect(screen.getByText('second')).toBeOnTheScreen();
  });
});

describe('ConfirmationDialog', () => {
  async function renderDialog() {
    const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
    await renderWithProviders(
      <ConfirmationDialog
        isVisible
        title="Sign out?"
        confirmLabel="Sign out"
        {...handlers}
      />,
    );
    return handlers;
  }

  it('confirms', async () => {
    const {onConfirm} = await renderDialog();

    fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it("cancels on Android's back button", async () => {
    const {onConfirm, onCancel} = await renderDialog();

    fireEvent(screen.getByText('Sign out?'), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('toast', () => {
  it('shows the message', async () => {
    await renderWithProviders(<SaveButton />);

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(screen.getByRole('status')).toHaveTextContent('Saved');
  });

  it('disappears after its duration', async () => {
    await renderWithProviders(<SaveButton />);
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    await advanceTime(TOAST_DURATIONS_MS.success);

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
