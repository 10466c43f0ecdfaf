import type { ReactElement, ReactNode } from 'react';
import { ListRow } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it one large touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      onPress={() => onChange(!value)}
      accessibilityHint={rowProps.subtitle}
      hasChevron={false}
      value={<SwitchIndicator isOn={value} />}
      {...rowProps}
    />
  );
}
