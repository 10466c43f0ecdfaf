import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListGroup } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import type { EditorValues } from '../../domain/editor/editorValues';

const TITLE = 'I checked against the label';

export function VerificationSection(): ReactElement {
  const { value, onChange } = useController<EditorValues, 'isVerified'>({ name: 'isVerified' }).field;
  return (
    <ListGroup>
      <CheckboxRow
        title={TITLE}
        accessibilityLabel={TITLE}
        subtitle="Scans can be wrong. Compare the name, strength, directions, route and schedule."
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
