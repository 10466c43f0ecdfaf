import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';
import { useToast } from './ToastProvider';

function buildForm(submitCount, error) {
  return (
    <FormScreen footer={null} submitCount={submitCount}>
      <TextField label="Name" value="" error={error} />
      <TextField label="Strength" value="" error={error} />
    </FormScreen>
  );
}

it('scrolls to just above the topmost error after a submit', async () => {
  const errorTops = [900, 500];
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, errorTops.shift()));
  renderComponent(buildForm(0, undefined));

  screen.rerender(buildForm(1, 'This is required.'));

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 360 })));
});

it('hides the toast of the previous screen', () => {
  function PreviousScreen() {
    const toast = useToast();
    return <Button label="Taken" onPress={() => toast.show({ message: 'Warfarin taken' })} />;
  }
  renderComponent(<PreviousScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Taken' }));

  screen.rerender(buildForm(0, undefined));

  expect(screen.queryByText('Warfarin taken')).toBeNull();
});
