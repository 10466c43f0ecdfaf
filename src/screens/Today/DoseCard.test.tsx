import { screen } from '@testing-library/react-native';
import { loadSampleHousehold } from '../../../dev/sampleHousehold';
import { createPhoneServices, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';

/** Returns each card's style by the card's name. A card that renders passes a new array to its outer view. */
function getCardRenders() {
  const cards = screen.UNSAFE_root.findAll(({ props }) => props.person && props.medication, { deep: false });
  return new Map(
    cards.map((card) => {
      const { dose, medication } = card.props;
      const view = card.findAll(({ type }) => type === 'View')[0];
      return [dose ? `${dose.name} ${dose.time}` : medication.name, view.props.style];
    }),
  );
}

it('renders only the logged card again', async () => {
  const services = createPhoneServices();
  await loadSampleHousehold(services);
  const app = await renderApp(services);
  const previousRenders = getCardRenders();

  await press(/^Taken: Lisinopril/);
  await app.waitUntilIdle();

  const rerenderedCards = [...getCardRenders()].filter(([name, style]) => style !== previousRenders.get(name));
  expect(previousRenders.size).toBeGreaterThan(10);
  expect(rerenderedCards.map(([name]) => name)).toEqual(['Lisinopril 08:00']);
});
