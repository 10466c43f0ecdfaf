import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { DoseSubject } from '../../queries/useDoseDetail';
import { PhotoStrip } from '../photos/PhotoStrip';

/** What helps to recognize and give a dose: directions, photos and a link to the medication. */
export function MedicationReference({ subject: { medication, photos } }: { subject: DoseSubject }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <ListGroup>
        {medication.directions !== '' && <ListRow label="Directions" title={medication.directions} />}
        <ListRow
          title="Medication details"
          hasChevron
          onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
        />
      </ListGroup>
    </>
  );
}
