import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker, TimePicker } from './dateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();
const PROPS = { label: 'Dose time', colorScheme: 'dark', accentColor: '#0B6E66', onChange, onClose };

const getPickerOptions = () => (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('shows a time in UTC, where DST skips none', () => {
  render(<TimePicker {...PROPS} value="02:30" uses24HourClock />);

  expect(getPickerOptions()).toMatchObject({
    mode: 'time',
    value: new Date('2001-01-01T02:30:00Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

it('reports the chosen time', () => {
  render(<TimePicker {...PROPS} value="08:00" uses24HourClock={false} />);

  getPickerOptions().onValueChange({}, new Date('2001-01-01T21:05:00Z'));

  expect(onChange).toHaveBeenCalledWith('21:05');
});

it('shows a date at local noon, with bounds that include their whole day', () => {
  render(<DatePicker {...PROPS} value="2027-03-14" minimumDate="2027-03-01" maximumDate="2027-03-14" />);

  expect(getPickerOptions()).toMatchObject({
    mode: 'date',
    value: new Date('2027-03-14T12:00'),
    minimumDate: new Date('2027-03-01T00:00'),
    maximumDate: new Date('2027-03-14T23:59'),
  });
});

it('reports the chosen date in the local zone', () => {
  render(<DatePicker {...PROPS} value="2027-03-14" />);

  getPickerOptions().onValueChange({}, new Date('2027-03-20T23:30'));

  expect(onChange).toHaveBeenCalledWith('2027-03-20');
});

if (Platform.OS === 'ios') {
  it('labels and themes the inline control', () => {
    render(<DatePicker {...PROPS} value="2027-03-14" />);

    expect(getPickerOptions()).toMatchObject({
      display: 'inline',
      accessibilityLabel: 'Dose time',
      themeVariant: 'dark',
      accentColor: '#0B6E66',
    });
  });

  it('stays open after a change', () => {
    render(<DatePicker {...PROPS} value="2027-03-14" />);

    getPickerOptions().onValueChange({}, new Date('2027-03-20T12:00'));

    expect(onClose).not.toHaveBeenCalled();
  });
} else {
  it('does not open the dialog again on a render with new props', () => {
    const { rerender } = render(<DatePicker {...PROPS} value="2027-03-14" />);

    rerender(<DatePicker {...PROPS} value="2027-03-15" onChange={jest.fn()} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports to the latest onChange', () => {
    const latestOnChange = jest.fn();
    const { rerender } = render(<DatePicker {...PROPS} value="2027-03-14" />);
    rerender(<DatePicker {...PROPS} value="2027-03-14" onChange={latestOnChange} />);

    getPickerOptions().onValueChange({}, new Date('2027-03-20T12:00'));

    expect(latestOnChange).toHaveBeenCalledWith('2027-03-20');
  });

  it.each(['onValueChange', 'onDismiss', 'onError'])('closes after %s', (callbackName) => {
    render(<DatePicker {...PROPS} value="2027-03-14" />);

    getPickerOptions()[callbackName]({}, new Date('2027-03-20T12:00'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<DatePicker {...PROPS} value="2027-03-14" />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
