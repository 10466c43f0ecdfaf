import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ComponentProviders } from '../../test/renderComponent';
import { useToast } from './ToastProvider';

function renderToasts(useToasts = useToast) {
  const { result } = renderHook(useToasts, { wrapper: ComponentProviders });
  return (message, onUndo = jest.fn()) =>
    act(() => result.current.show({ message, action: { label: 'Undo', onPress: onUndo } }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs the action and hides the toast', () => {
  const onUndo = jest.fn();
  renderToasts()('Warfarin taken', onUndo);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Warfarin taken')).toBeNull();
});

it('hides a toast with an action after 10 seconds', () => {
  renderToasts()('Warfarin taken');

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByText('Warfarin taken')).toBeNull();
});

it('restarts the timeout for a toast that replaces another', () => {
  const showToast = renderToasts();
  showToast('Warfarin taken');
  act(() => jest.advanceTimersByTime(9000));

  showToast('Lisinopril taken');
  act(() => jest.advanceTimersByTime(9000));

  expect(screen.getByText('Lisinopril taken')).toBeOnTheScreen();
});

it('announces the message', () => {
  renderToasts()('Metformin taken');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Metformin taken');
});

it('does not render a consumer again when a toast appears', () => {
  const useCountedToast = jest.fn(useToast);

  renderToasts(useCountedToast)('Warfarin taken');

  expect(useCountedToast).toHaveBeenCalledTimes(1);
});
