import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { findDuplicate } from '../../../domain/editor/findDuplicate';
import { formatMedicationTitle } from '../../../domain/medication/quantity';
import { useEditorSession } from '../editorSession';

export function DuplicateWarning(): ReactElement | null {
  const { data, context } = useEditorSession();
  const name = useWatch<EditorValues, 'name'>({ name: 'name' });
  const duplicate = findDuplicate(name, data.otherMedications, context.today);
  if (duplicate === undefined) return null;
  return (
    <Banner
      kind="warning"
      title={`${data.person.name} already has ${formatMedicationTitle(duplicate)}`}
      text="If you save this one, both will have doses."
    />
  );
}
