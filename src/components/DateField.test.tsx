import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PICKER_TEST_ID } from '../../test/fakes/views';
import { renderComponent } from '../../test/renderComponent';
import { DateField } from './DateField';

function openPicker(props) {
  const onChange = jest.fn();
  renderComponent(<DateField label="Last day" value={null} today="2027-01-14" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: /^Last day/ }));
  return { picker: screen.getByTestId(PICKER_TEST_ID), onChange };
}

it.each([
  ['today when there is no value', {}, '2027-01-14'],
  ['the value', { value: '2027-03-01' }, '2027-03-01'],
  ['minimumDate when today is earlier', { minimumDate: '2027-02-01' }, '2027-02-01'],
  ['maximumDate when today is later', { maximumDate: '2027-01-10' }, '2027-01-10'],
])('opens at %s', (_description, props, expectedDate) => {
  expect(openPicker(props).picker).toHaveDisplayValue(expectedDate);
});

it('reports the confirmed date once', () => {
  const { picker, onChange } = openPicker();

  fireEvent.changeText(picker, '2027-01-20');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2027-01-20']]);
});

if (Platform.OS === 'ios') {
  it('discards the draft when the sheet is closed', () => {
    const { picker, onChange } = openPicker();

    fireEvent.changeText(picker, '2027-01-20');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });
}
