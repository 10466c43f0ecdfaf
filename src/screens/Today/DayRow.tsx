import { useNavigation } from '@react-navigation/native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PeriodIcon } from '../../components/PeriodIcon';
import { SectionHeader } from '../../components/SectionHeader';
import type { Dose } from '../../domain/dose/dose';
import { PERIOD_LABELS } from '../../domain/time/period';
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
      return (
        <View style={styles.section}>
          {item.section === 'asNeeded' ? (
            <SectionHeader title="As needed" leading={<Icon icon={HandHeart} size={22} color="primary" />} />
          ) : (
            <SectionHeader title={PERIOD_LABELS[item.section]} leading={<PeriodIcon period={item.section} />} />
          )}
        </View>
      );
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
