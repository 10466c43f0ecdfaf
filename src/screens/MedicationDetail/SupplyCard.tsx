import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getUserMessage } from '../../domain/errors';
import { describeSupply } from '../../domain/overview/describeSupply';
import type { MedicationOverview } from '../../domain/overview/overview';
import type { SupplyForecast } from '../../domain/supply/supply';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';
import { ActionRow } from '../forms/ActionRow';
import { CountSheet, RefillSheet } from './SupplySheets';

interface SupplyLevelProps {
  overview: MedicationOverview;
  forecast: SupplyForecast;
  onRefill: () => void;
}

function SupplyLevel({ overview, forecast, onRefill }: SupplyLevelProps): ReactElement {
  const styles = useStyles();
  const { title, outlook, level } = describeSupply(overview, forecast, useDateFormatter());
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="item">{title}</Text>
        {outlook !== null && <Text variant="secondary">{outlook}</Text>}
        {level !== null && (
          <View style={styles.bar}>
            <ProgressBar progress={level} color={forecast.isLow ? 'lateFill' : 'primary'} />
          </View>
        )}
      </View>
      <Button label="Refill" variant={forecast.isLow ? 'tinted' : 'secondary'} size="compact" onPress={onRefill} />
    </View>
  );
}

function PharmacyRow({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const dialog = useDialog();

  function callPharmacy(): void {
    device.callPhoneNumber(phoneNumber).catch((error: unknown) =>
      dialog.inform({
        title: 'The call didn’t start',
        message: getUserMessage(error, `You can dial ${phoneNumber} yourself.`),
      }),
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="label">Pharmacy</Text>
        <Text>{phoneNumber}</Text>
      </View>
      <Button
        label="Call"
        accessibilityLabel="Call the pharmacy"
        icon={Phone}
        variant="secondary"
        size="compact"
        onPress={callPharmacy}
      />
    </View>
  );
}

/** The supply, and what it takes to reorder. A past medication keeps only the latter. */
export function SupplyCard({ overview }: { overview: MedicationOverview }): ReactElement | null {
  const [openSheet, setOpenSheet] = useState<'refill' | 'count' | null>(null);
  const { medication, status, forecast } = overview;
  const { rxNumber, pharmacyPhone } = medication;
  const isCurrent = status !== 'past';
  if (!isCurrent && rxNumber === '' && pharmacyPhone === '') return null;
  const sheetProps = {
    medication,
    remainingQuantity: forecast?.remainingQuantity ?? null,
    onClose: () => setOpenSheet(null),
  };
  return (
    <>
      <ListGroup>
        {isCurrent && forecast && (
          <SupplyLevel overview={overview} forecast={forecast} onRefill={() => setOpenSheet('refill')} />
        )}
        {isCurrent && (
          <ActionRow
            icon={forecast ? Pencil : Package}
            label={forecast ? 'Correct the count' : 'Track the supply'}
            onPress={() => setOpenSheet('count')}
          />
        )}
        {rxNumber !== '' && <ListRow label="Rx number" title={rxNumber} />}
        {pharmacyPhone !== '' && <PharmacyRow phoneNumber={pharmacyPhone} />}
      </ListGroup>
      {openSheet === 'refill' && <RefillSheet {...sheetProps} />}
      {openSheet === 'count' && <CountSheet {...sheetProps} />}
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  bar: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
}));
