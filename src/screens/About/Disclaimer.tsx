import ScanText from 'lucide-react-native/icons/scan-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { MEDICAL_DISCLAIMER, SCAN_DISCLAIMER } from '../../domain/text/disclaimer';
import { NoticeRow } from './NoticeRow';

export function Disclaimer(): ReactElement {
  return (
    <>
      <NoticeRow icon={Stethoscope} {...MEDICAL_DISCLAIMER} />
      <NoticeRow icon={ScanText} {...SCAN_DISCLAIMER} />
    </>
  );
}
