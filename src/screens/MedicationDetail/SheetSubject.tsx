import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import type { Medication } from '../../domain/medication/medication';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

/** Names the medication in a sheet that opens after the screen's own title has scrolled away. */
export function SheetSubject({ medication }: { medication: Medication }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!isLargeText && <MedicationIcon {...medication.appearance} size={36} />}
      <View style={styles.title}>
        <MedicationTitle name={medication.name} strength={medication.strength} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
});
