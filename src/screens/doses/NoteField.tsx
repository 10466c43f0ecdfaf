import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/dose/dose';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/** Text past the limit is kept and marked, since `maxLength` would silently cut a pasted note. */
export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  return (
    <ListGroup>
      <TextField
        label="Note"
        value={note}
        onChangeText={onChange}
        placeholder="Optional"
        multiline
        counterLimit={MAX_NOTE_LENGTH}
        error={note.length > MAX_NOTE_LENGTH ? `Use at most ${MAX_NOTE_LENGTH} characters.` : undefined}
      />
    </ListGroup>
  );
}
