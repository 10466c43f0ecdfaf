import { memo, type ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import type { ReportSections } from '../../domain/report/reportRequest';

const SWITCHES = [
  { key: 'includesCurrentMedications', title: 'Current medications' },
  { key: 'includesPastMedications', title: 'Past medications' },
  { key: 'includesDoseHistory', title: 'Dose history' },
] as const;

interface SectionSwitchesProps {
  value: ReportSections;
  onChange: (sections: ReportSections) => void;
}

export const SectionSwitches = memo(function SectionSwitches({ value, onChange }: SectionSwitchesProps): ReactElement {
  return (
    <>
      <SectionHeader title="Include" />
      <ListGroup>
        {SWITCHES.map(({ key, title }) => (
          <SwitchRow
            key={key}
            title={title}
            value={value[key]}
            onChange={(isOn) => onChange({ ...value, [key]: isOn })}
          />
        ))}
      </ListGroup>
    </>
  );
});
