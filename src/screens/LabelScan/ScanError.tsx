import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../components/Illustration';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ScanLayout } from './ScanLayout';
import type { ScanProblem } from './useLabelScan';

interface ErrorMessage {
  illustration: IllustrationName;
  title: string;
  text: string;
}

const MESSAGES: Record<ScanProblem | 'cameraRefused', ErrorMessage> = {
  cameraRefused: {
    illustration: 'lock',
    title: 'The camera is off for this app',
    text: 'To take a photo of the label, allow the camera in your phone’s settings.',
  },
  noText: {
    illustration: 'scan',
    title: 'No text found',
    text: 'Move closer, hold still and try again in good light.',
  },
  notLabel: {
    illustration: 'search',
    title: 'This doesn’t look like a medication label',
    text: 'Try again with the medication’s name, strength and directions in view.',
  },
  tooLong: {
    illustration: 'scan',
    title: 'Too much text',
    text: 'Try again with just one medication’s label in view.',
  },
  recognizerError: {
    illustration: 'error',
    title: 'The photo couldn’t be read',
    text: 'Try again, or enter the medication yourself.',
  },
  photoError: {
    illustration: 'error',
    title: 'The photo didn’t come through',
    text: 'Check that your phone has free space, then try again.',
  },
};

interface ScanErrorProps {
  reason: keyof typeof MESSAGES;
  action: { label: string; icon: LucideIcon; onPress: () => void };
  onChooseFromLibrary: () => void;
  onEnterManually: () => void;
}

export function ScanError({ reason, action, onChooseFromLibrary, onEnterManually }: ScanErrorProps): ReactElement {
  useAnnouncement(MESSAGES[reason].title);
  const otherActions = (
    <>
      <Button label="Choose from library" icon={Images} variant="tinted" onPress={onChooseFromLibrary} />
      <Button label="Enter manually" variant="quiet" onPress={onEnterManually} />
    </>
  );
  return (
    <ScanLayout primaryAction={<Button {...action} />} otherActions={otherActions}>
      <EmptyState {...MESSAGES[reason]} />
    </ScanLayout>
  );
}
