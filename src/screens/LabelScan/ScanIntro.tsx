import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { PhotoSource } from '../../services/photoPicker';
import { useTheme } from '../../theme/theme';
import { ScanLayout } from './ScanLayout';

const TIPS = [
  { icon: Sun, text: 'Use good light, without glare' },
  { icon: ScanText, text: 'Fit in the name and the directions' },
  { icon: RotateCw, text: 'Round bottle? Start on the left side' },
];

interface ScanIntroProps {
  openSource: PhotoSource | null;
  onStart: (source: PhotoSource) => void;
}

export function ScanIntro({ openSource, onStart }: ScanIntroProps): ReactElement {
  const { isLargeText } = useTheme();
  const cameraButton = (
    <Button label="Take a photo" icon={Camera} isBusy={openSource === 'camera'} onPress={() => onStart('camera')} />
  );
  const libraryButton = (
    <Button
      label="Choose from library"
      icon={Images}
      variant="tinted"
      isBusy={openSource === 'library'}
      onPress={() => onStart('library')}
    />
  );
  return (
    <ScanLayout primaryAction={cameraButton} otherActions={libraryButton}>
      <EmptyState illustration="scan" title="Take a photo of the label" text="It’s read right here on your phone." />
      <ListGroup>
        {TIPS.map(({ icon, text }) => (
          <ListRow key={text} title={text} leading={!isLargeText && <IconTile icon={icon} size={32} />} />
        ))}
      </ListGroup>
    </ScanLayout>
  );
}
