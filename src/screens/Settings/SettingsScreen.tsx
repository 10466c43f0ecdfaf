import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TabScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { MEDICAL_DISCLAIMER } from '../../domain/text/disclaimer';
import { PERIODS } from '../../domain/time/period';
import { Footnote } from '../forms/Footnote';
import { DataSettings } from '../privacy/DataSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { DefaultTimeRow } from './DefaultTimeRow';
import { LateThresholdRow } from './LateThresholdRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabScreen title="Settings">
      <ReminderSettings />
      <SectionHeader title="Dose times" />
      <ListGroup>
        {PERIODS.map((period) => (
          <DefaultTimeRow key={period} period={period} />
        ))}
      </ListGroup>
      <Footnote text="Suggested for new schedules. Existing ones keep their times." />
      <ListGroup>
        <LateThresholdRow />
      </ListGroup>
      <Footnote text="A dose taken later than this is logged as late." />
      <DataSettings />
      <SectionHeader title="About" />
      <ListGroup>
        <ListRow title={MEDICAL_DISCLAIMER.title} subtitle={MEDICAL_DISCLAIMER.text} />
        <ListRow title="Disclaimer, privacy and sources" onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </TabScreen>
  );
}
