import { useState, type ReactElement } from 'react';
import { updateSettings } from '../../actions/updateSettings';
import { ListRow } from '../../components/ListRow';
import { MAX_LATE_THRESHOLD_MINUTES } from '../../domain/settings/settings';
import { settingsSchema } from '../../domain/settings/settingsSchema';
import { createWholeNumberTextSchema } from '../../domain/text/numberTextSchemas';
import { formatCount } from '../../domain/text/phrases';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { NumberSheet } from '../forms/NumberSheet';

const TITLE = 'Late after';
const THRESHOLD_SCHEMA = createWholeNumberTextSchema(settingsSchema.shape.lateThresholdMinutes);

export function LateThresholdRow(): ReactElement {
  const services = useServices();
  const { lateThresholdMinutes } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = formatCount(lateThresholdMinutes, 'minute');
  return (
    <>
      <ListRow
        title={TITLE}
        value={valueText}
        accessibilityLabel={`${TITLE}, ${valueText}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          title={TITLE}
          label="Minutes after a dose’s time"
          hint={`From 0 to ${MAX_LATE_THRESHOLD_MINUTES}. Doses already logged stay as they are.`}
          unit="min"
          initialText={String(lateThresholdMinutes)}
          keyboardType="number-pad"
          schema={THRESHOLD_SCHEMA}
          saveLabel="Save"
          onSave={(minuteCount) => updateSettings(services, { lateThresholdMinutes: minuteCount })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
