import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MedicationIcon } from '../../components/MedicationIcon';
import { MedicationTitle } from '../../components/MedicationTitle';
import { PersonLine } from '../../components/PersonLine';
import type { DoseSubject } from '../../queries/useDoseDetail';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface DoseHeroProps {
  subject: DoseSubject;
  /** The name and strength that applied to the dose. */
  title: { name: string; strength: string };
  details: string[];
}

export function DoseHero({ subject, title, details }: DoseHeroProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.hero}>
      <MedicationIcon {...subject.medication.appearance} size={isLargeText ? 64 : 88} />
      <MedicationTitle name={title.name} strength={title.strength} variant="title" align="center" />
      <PersonLine person={subject.person} details={details} />
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm } });
