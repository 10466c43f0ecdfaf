import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import type { Medication } from '../../domain/medication/medication';
import { formatQuantity } from '../../domain/medication/quantity';
import type { Person } from '../../domain/person/person';
import { useIntakeTimes } from '../../queries/useIntakeTimes';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { describeUsage } from '../doses/doseText';

interface AsNeededCardProps {
  person: Person;
  medication: Medication;
}

export const AsNeededCard = memo(function AsNeededCard({ person, medication }: AsNeededCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const { id, name, strength, asNeeded, appearance, schedule } = medication;
  const intakeTimes = useIntakeTimes(id, useCalendarToday()).data;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && <MedicationIcon {...appearance} size={44} />}
        <View style={styles.texts}>
          <MedicationTitle name={name} strength={strength} />
          <PersonLine person={person} details={asNeeded ? [formatQuantity(asNeeded.quantity, schedule.unit)] : []} />
          {intakeTimes && <Text variant="secondary">{describeUsage(asNeeded, intakeTimes, now).join('\n')}</Text>}
        </View>
      </View>
      <Button
        label="Log a dose"
        accessibilityLabel={`Log a dose: ${name}, ${person.name}`}
        icon={Plus}
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('AsNeededDose', { medicationId: id })}
      />
    </Card>
  );
});

const useStyles = createStyles(() => ({
  card: { padding: 14, marginBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
}));
