import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { isCalendarDate } from '../../src/domain/time/calendarDate';
import { isClockTime } from '../../src/domain/time/clockTime';
import type { DatePickerProps, HtmlPreviewProps, NativeViews, TimePickerProps } from '../../src/services/nativeViews';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)/;

interface PickerInputProps<Value> {
  type: 'date' | 'time';
  label: string;
  value: Value;
  min?: string;
  max?: string;
  isValue: (text: unknown) => text is Value;
  onChange: (value: Value) => void;
}

/** Like a system picker, it reports only complete values within its range. */
function PickerInput<Value extends string>(props: PickerInputProps<Value>): ReactElement {
  const { label, value, isValue, onChange, ...inputProps } = props;
  const [invalidText, setInvalidText] = useState<string | null>(null);
  return (
    <input
      {...inputProps}
      className="system-picker"
      aria-label={label}
      value={invalidText ?? value}
      onBlur={() => setInvalidText(null)}
      onChange={({ target }) => {
        const text = target.value;
        const isValid = target.validity.valid && isValue(text);
        setInvalidText(isValid ? null : text);
        if (isValid) onChange(text);
      }}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return <PickerInput type="time" label={label} value={value} isValue={isClockTime} onChange={onChange} />;
}

function DatePicker({ label, value, minimumDate, maximumDate, onChange }: DatePickerProps): ReactElement {
  // A year that is being typed passes through 0002, 0020 and 0202.
  const range = { min: minimumDate ?? '1900-01-01', max: maximumDate ?? '9999-12-31' };
  return (
    <PickerInput type="date" label={label} value={value} {...range} isValue={isCalendarDate} onChange={onChange} />
  );
}

/** Runs no script. Like a web view, it scales a document with a fixed viewport width to fit. */
export function HtmlPreview(props: HtmlPreviewProps & { frameRef?: Ref<HTMLIFrameElement> }): ReactElement {
  const { label, html, frameRef } = props;
  const [size, setSize] = useState({ width: 1, height: 1 });
  const documentWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? size.width);
  const scale = size.width / documentWidth || 1;
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <iframe
        ref={frameRef}
        title={label}
        srcDoc={html}
        sandbox="allow-same-origin allow-modals"
        style={{
          position: 'absolute',
          width: documentWidth,
          height: size.height / scale,
          border: 0,
          background: 'white',
          colorScheme: 'light',
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}

export const BROWSER_VIEWS: NativeViews = { TimePicker, DatePicker, HtmlPreview };
