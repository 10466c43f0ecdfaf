import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'tablet', label: 'Tablet' },
  { value: 'capsule', label: 'Capsule' },
];

function openOptions(onChange) {
  renderComponent(<SelectField label="Form" options={OPTIONS} value="tablet" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Form, Tablet' }));
}

it('checks the current option', () => {
  openOptions(jest.fn());

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Tablet');
});

it('reports the pressed option and closes', () => {
  const onChange = jest.fn();
  openOptions(onChange);

  fireEvent.press(screen.getByRole('radio', { name: 'Capsule' }));

  expect(onChange).toHaveBeenCalledWith('capsule');
  expect(screen.queryByRole('radio')).toBeNull();
});
