import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { EditorValues } from '../../domain/editor/editorValues';
import { summarizeSchedule } from '../../domain/editor/summarizeSchedule';
import { validateSchedule } from '../../domain/editor/validateValues';
import { useNow } from '../../queries/useNow';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { useEditorSession } from './editorSession';

/** The summary is pinned, so it grows less than other text and scrolls beyond its share of the screen's height. */
const MAX_TEXT_SCALE = 1.5;
const HEIGHT_SHARE = { withoutKeyboard: 0.2, withKeyboard: 0.075 };

/** Restates the schedule with its next dates, so that a weekly medication entered as daily stands out. */
export function ScheduleSummary(): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { context, data } = useEditorSession();
  const formatter = useDateFormatter();
  const now = useNow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const maxHeight = useSafeAreaFrame().height * HEIGHT_SHARE[isKeyboardVisible ? 'withKeyboard' : 'withoutKeyboard'];
  const [schedule, startDate, shouldFillEarlierDays] = useWatch<
    EditorValues,
    ['schedule', 'startDate', 'shouldFillEarlierDays']
  >({ name: ['schedule', 'startDate', 'shouldFillEarlierDays'] });

  const result = validateSchedule({ schedule, startDate, shouldFillEarlierDays }, context);
  const { sentence, lines } = result.isValid
    ? summarizeSchedule(result.input, data.state, now, formatter)
    : { sentence: 'The schedule isn’t complete yet.', lines: [...result.errors.values()].slice(0, 1) };
  const color = result.isValid ? 'primary' : 'textSecondary';
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      style={[styles.box, !result.isValid && styles.incompleteBox, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {!isLargeText && <Icon icon={CalendarCheck} color={color} />}
      <View accessible role="status" style={styles.texts}>
        <Text variant="secondary" weight="semibold" color={color} maxScale={MAX_TEXT_SCALE}>
          {sentence}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="label" weight="medium" color={color} maxScale={MAX_TEXT_SCALE}>
            {line}
          </Text>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { flexGrow: 0, borderRadius: RADIUS.button, backgroundColor: colors.primarySoft },
  incompleteBox: { backgroundColor: colors.track },
  content: { flexDirection: 'row', gap: 10, paddingVertical: 10, paddingHorizontal: SPACING.md },
  texts: { flex: 1, gap: 2 },
}));
