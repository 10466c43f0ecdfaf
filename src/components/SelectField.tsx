import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from './Card';
import type { ChoiceOption, ChoiceProps } from './choice';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SelectOption<Value> extends ChoiceOption<Value> {
  description?: string;
  leading?: ReactNode;
}

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value, SelectOption<Value>> {
  placeholder?: string;
  /** `inline` reads as a setting: the label at the start and the value at the end. */
  layout?: 'stacked' | 'inline';
  leading?: ReactNode;
}

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  layout = 'stacked',
  leading,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <ListRow
        {...(layout === 'inline' ? { title: label, value: valueLabel } : { label, title: valueLabel })}
        accessibilityLabel={`${label}, ${valueLabel}`}
        accessibilityHint={frameProps.error}
        leading={leading}
        trailing={<Icon icon={ChevronDown} color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <ListGroup>
              {options.map((option) => (
                <ListRow
                  key={option.label}
                  role="radio"
                  aria-checked={option.value === value}
                  title={option.label}
                  titleWeight={option.value === value ? 'bold' : 'regular'}
                  subtitle={option.description}
                  leading={option.leading}
                  trailing={option.value === value && <Icon icon={Check} color="primary" strokeWidth={2.6} />}
                  onPress={() => {
                    setIsOpen(false);
                    onChange(option.value);
                  }}
                />
              ))}
            </ListGroup>
          </View>
        </Sheet>
      )}
    </FieldFrame>
  );
}
