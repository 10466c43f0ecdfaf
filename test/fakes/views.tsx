import { Platform, TextInput, View } from 'react-native';

export const PICKER_TEST_ID = 'system-picker';

/** Choosing a value closes the Android dialog. The inline picker of iOS stays open. */
function FakePicker({ label, value, minimumDate, maximumDate, onChange, onClose }) {
  function chooseValue(chosenValue) {
    if (chosenValue < minimumDate || chosenValue > maximumDate) {
      throw new RangeError(`Picker "${label}" offers ${minimumDate} to ${maximumDate}, got ${chosenValue}`);
    }
    onChange(chosenValue);
    if (Platform.OS === 'android') onClose();
  }

  return <TextInput testID={PICKER_TEST_ID} aria-label={label} value={value} onChangeText={chooseValue} />;
}

/** A test reads the document from the element's `html` prop. */
function FakeHtmlPreview({ label, html }) {
  return <View accessible aria-label={label} html={html} />;
}

export const FAKE_VIEWS = { TimePicker: FakePicker, DatePicker: FakePicker, HtmlPreview: FakeHtmlPreview };
