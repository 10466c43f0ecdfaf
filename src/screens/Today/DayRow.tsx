import { useNavigation } from '@react-navigation/native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PeriodIcon } from '../../components/PeriodIcon';
import { SectionHeader } from '../../components/SectionHeader';
import type { Dose } from '../../domain/dose/dose';
import { PERIOD_LABELS, type Period } from '../../domain/time/period';
import { SPACING } from '../../theme/layout';
import { AsNeededCard } from './AsNeededCard';
import type { DayItem } from './dayItems';
import { DoseCard } from './DoseCard';
import { GroupAction } from './GroupAction';
import type { LogHandler } from './useDoseLogging';

interface DayRowProps {
  item: DayItem;
  canLog: boolean;
  isHeld: boolean;
  isFocused: boolean;
  onLog: LogHandler;
}

const SectionRow = memo(function SectionRow({ section }: { section: Period | 'asNeeded' }): ReactElement {
  return (
    <View style={styles.section}>
      {section === 'asNeeded' ? (
        <SectionHeader title="As needed" leading={<Icon icon={HandHeart} size={22} color="primary" />} />
      ) : (
        <SectionHeader title={PERIOD_LABELS[section]} leading={<PeriodIcon period={section} />} />
      )}
    </View>
  );
});

export function DayRow({ item, ...cardProps }: DayRowProps): ReactElement {
  const navigation = useNavigation();
  const openDose = useCallback(
    ({ id, slotId, medicationId, date }: Dose) => {
      if (slotId === null) navigation.navigate('AsNeededDose', { medicationId, doseId: id });
      else navigation.navigate('DoseDetail', { dose: { id, medicationId, date } });
    },
    [navigation],
  );

  switch (item.kind) {
    case 'section':
      return <SectionRow section={item.section} />;
    case 'group':
      return (
        <GroupAction
          person={item.person}
          time={item.time}
          doses={item.doses}
          groupSize={item.groupSize}
          onLog={cardProps.onLog}
        />
      );
    case 'asNeeded':
      return <AsNeededCard person={item.person} medication={item.medication} />;
    case 'dose': {
      const { kind, key, ...doseProps } = item;
      return <DoseCard {...doseProps} {...cardProps} onOpen={openDose} />;
    }
  }
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
