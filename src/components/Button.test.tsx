import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';

it.each([
  ['enabled', {}, 1],
  ['busy', { isBusy: true }, 0],
  ['disabled', { isDisabled: true }, 0],
])('counts a press only when enabled: %s', async (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
