import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { ComponentProviders } from '../../test/renderComponent';
import { useDialog } from './DialogProvider';

const DELETE_REQUEST = { title: 'Delete Mom?', confirmLabel: 'Delete', isDestructive: true };

function openDialog(open) {
  const { result } = renderHook(useDialog, { wrapper: ComponentProviders });
  let answer;
  act(() => {
    answer = open(result.current);
  });
  return answer;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('resolves confirm to true when the user confirms', async () => {
  const answer = openDialog((dialog) => dialog.confirm(DELETE_REQUEST));

  pressButton('Delete');

  await expect(answer).resolves.toBe(true);
});

it('resolves confirm to false when the user cancels', async () => {
  const answer = openDialog((dialog) => dialog.confirm(DELETE_REQUEST));

  pressButton('Cancel');

  await expect(answer).resolves.toBe(false);
});

it('resolves choose to the value of the pressed option', async () => {
  const options = [
    { value: 'camera', label: 'Take a photo' },
    { value: 'library', label: 'Choose a photo' },
  ];
  const answer = openDialog((dialog) => dialog.choose({ title: 'Add a photo', options }));

  pressButton('Choose a photo');

  await expect(answer).resolves.toBe('library');
});

it('shows concurrent requests one at a time, in order', () => {
  openDialog((dialog) => [dialog.confirm(DELETE_REQUEST), dialog.inform({ title: 'Backup saved' })]);
  expect(screen.getByRole('heading')).toHaveTextContent('Delete Mom?');

  pressButton('Cancel');

  expect(screen.getByRole('heading')).toHaveTextContent('Backup saved');
});
