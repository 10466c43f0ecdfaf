import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '../../../components/Badge';
import type { EditorValues, ScannedField } from '../../../domain/editor/editorValues';
import { UNVERIFIED_LABEL } from '../../../domain/overview/medicationMarks';

interface ScanMarkProps {
  field: ScannedField;
  style?: StyleProp<ViewStyle>;
}

/** Marks a field that a scan filled, until the user has checked it against the label. */
export function ScanMark({ field, style }: ScanMarkProps): ReactElement | null {
  const [scannedFields, isVerified] = useWatch<EditorValues, ['scannedFields', 'isVerified']>({
    name: ['scannedFields', 'isVerified'],
  });
  if (isVerified || !scannedFields.includes(field)) return null;
  return <Badge label={UNVERIFIED_LABEL} tone="late" icon={ScanText} style={style} />;
}
