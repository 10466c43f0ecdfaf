import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { useDateFormatter } from '../../components/useDateFormatter';
import { formatMedicationTitle } from '../../domain/medication/quantity';
import { listMedicationMarks } from '../../domain/overview/medicationMarks';
import type { MedicationOverview } from '../../domain/overview/overview';
import { describeSchedule } from '../../domain/schedule/describeSchedule';
import { useTheme } from '../../theme/theme';
import { BadgeList } from '../medications/BadgeList';
import { MARK_APPEARANCES } from '../medications/markAppearances';

export function MedicationRow({ overview }: { overview: MedicationOverview }): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { isLargeText } = useTheme();
  const { medication } = overview;
  const sentence = describeSchedule(medication, formatter);
  const marks = listMedicationMarks(overview, formatter);
  return (
    <ListRow
      leading={<MedicationIcon {...medication.appearance} />}
      title={<MedicationTitle name={medication.name} strength={medication.strength} />}
      subtitle={sentence}
      hasChevron={!isLargeText}
      accessibilityLabel={[formatMedicationTitle(medication), sentence, ...marks.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
    >
      <BadgeList
        badges={marks.map(({ kind, label }) => ({ ...MARK_APPEARANCES[kind], label }))}
        style={styles.badges}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: 6 } });
