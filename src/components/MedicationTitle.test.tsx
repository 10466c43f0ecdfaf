import { render, screen } from '@testing-library/react-native';
import { MedicationTitle } from './MedicationTitle';

it('allows no line break inside the strength of a combination', () => {
  render(<MedicationTitle name="Carbidopa-levodopa" strength="25-100 mg" variant="title" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Carbidopa-levodopa 25-\u2060100\u00A0mg');
});
