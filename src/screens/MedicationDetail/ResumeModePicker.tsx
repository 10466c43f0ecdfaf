import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { ResumeMode } from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/layout';

interface ResumeModePickerProps {
  /** Starts as null: the choice changes what is taken, so the app does not make it. */
  value: ResumeMode | null;
  onChange: (mode: ResumeMode) => void;
  describeOutcome: (mode: ResumeMode) => string;
}

export const MODE_REQUIRED_MESSAGE = 'Choose how the schedule should go on.';

const QUESTION = 'How should the schedule go on?';
const OPTIONS: { mode: ResumeMode; title: string }[] = [
  { mode: 'continue', title: 'Continue where it stopped' },
  { mode: 'keepDates', title: 'Keep the original dates' },
];

export function ResumeModePicker({ value, onChange, describeOutcome }: ResumeModePickerProps): ReactElement {
  const options = OPTIONS.map((option) => ({ ...option, outcome: describeOutcome(option.mode) }));
  return (
    <View role="radiogroup" aria-label={QUESTION} style={styles.group}>
      <Text color="textSecondary" style={styles.question}>
        {QUESTION}
      </Text>
      <ListGroup>
        {options.map(({ mode, title, outcome }) => (
          <ListRow
            key={mode}
            role="radio"
            aria-checked={mode === value}
            title={title}
            titleWeight="bold"
            subtitle={outcome}
            accessibilityLabel={`${title}. ${outcome}`}
            trailing={
              <Icon
                icon={mode === value ? CircleCheck : Circle}
                size={24}
                color={mode === value ? 'primary' : 'borderStrong'}
              />
            }
            onPress={() => onChange(mode)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm }, question: { paddingHorizontal: SPACING.xs } });
