import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Introduction } from '../Backup/Introduction';

const STEPS = [
  { icon: FolderOpen, title: 'Choose the file', text: 'Look for “Medication-backup”.' },
  { icon: ListChecks, title: 'See what’s in it', text: 'Nothing changes until you confirm.' },
  { icon: Smartphone, title: 'Restore', text: 'It replaces everything in this app.' },
];

export function RestoreSteps(): ReactElement {
  return (
    <>
      <Introduction
        icon={ArchiveRestore}
        title="Bring everything back"
        text="Restore people, medications, doses and photos from a backup file."
      />
      <ListGroup>
        {STEPS.map(({ icon, title, text }) => (
          <ListRow key={title} leading={<IconTile icon={icon} />} title={title} titleWeight="bold" subtitle={text} />
        ))}
      </ListGroup>
    </>
  );
}
