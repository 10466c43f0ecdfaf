import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { COMPONENT_DEVICE, renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { useDialog } from './DialogProvider';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NoteScreen() {
  const dialog = useDialog();
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Add a note" onPress={() => setIsOpen(true)} />
      <Sheet title="New note" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextField label="Note" value={note} onChangeText={setNote} />
        <Button label="Clear" onPress={() => dialog.confirm({ title: 'Clear the note?', confirmLabel: 'Yes' })} />
      </Sheet>
    </>
  );
}

function openSheet(navigation) {
  renderComponent(
    <NavigationContext value={navigation}>
      <NoteScreen />
    </NavigationContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Add a note' }));
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen from screen readers until it closes', () => {
  openSheet();
  expect(screen.queryByRole('button', { name: 'Add a note' })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
});

it("renders its content with the screen's current state", () => {
  openSheet();

  fireEvent.changeText(screen.getByLabelText('Note'), 'With food');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('With food');
});

it("moves the screen reader's focus to its heading", () => {
  const moveFocus = jest.spyOn(COMPONENT_DEVICE, 'moveScreenReaderFocus');

  openSheet();

  expect(moveFocus.mock.calls.map(([view]) => view.props.role)).toEqual(['heading']);
});

it('stays open beneath a dialog', () => {
  openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(screen.getByRole('heading')).toHaveTextContent('Clear the note?');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('heading')).toHaveTextContent('New note');
});

it('closes when its screen loses focus', () => {
  const listeners = {};
  openSheet({ addListener: (eventName, listener) => void (listeners[eventName] = listener) });

  act(() => listeners.blur());

  expect(screen.queryByRole('heading')).toBeNull();
});

if (Platform.OS === 'android') {
  it('closes on the back button', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    openSheet();
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void handleBackPress());

    expect(screen.queryByRole('heading')).toBeNull();
  });
}
