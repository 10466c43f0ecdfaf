import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import type { EditorValues } from '../../domain/editor/editorValues';
import { MEDICATION_ROUTES, ROUTE_LABELS } from '../../domain/medication/forms';
import { AppearanceField } from './fields/AppearanceField';
import { DirectionsOffer } from './fields/DirectionsOffer';
import { FormSwitchRow } from './fields/FormSwitchRow';
import { FormTextField } from './fields/FormTextField';
import { ScannedSelectField } from './fields/ScannedSelectField';

const ROUTE_OPTIONS = MEDICATION_ROUTES.map((route) => ({ value: route, label: ROUTE_LABELS[route] }));

export function DetailsSection(): ReactElement {
  const { value: route, onChange: setRoute } = useController<EditorValues, 'route'>({ name: 'route' }).field;
  return (
    <>
      <SectionHeader title="Optional details" />
      <ListGroup>
        <View>
          <FormTextField name="directions" label="Directions" placeholder="Add the directions on the label" multiline />
          <DirectionsOffer />
        </View>
        <ScannedSelectField field="route" label="Route" options={ROUTE_OPTIONS} value={route} onChange={setRoute} />
        <FormTextField name="purpose" label="Purpose" placeholder="Add what it’s for" />
        <FormTextField name="prescriber" label="Prescriber" placeholder="Add a doctor" autoCapitalize="words" />
        <AppearanceField />
        <FormSwitchRow name="areRemindersOn" title="Reminders" subtitle="A notification at each dose time" />
        <FormTextField name="notes" label="Notes" placeholder="Add a note" multiline />
      </ListGroup>
    </>
  );
}
