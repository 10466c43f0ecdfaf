import { fireEvent, screen } from '@testing-library/react-native';
import { openEntryMethod } from '../../../test/addMedicationScreens';
import { enterText, press } from '../../../test/screenActions';

const openSearch = (prepare) => openEntryMethod('Search catalog', prepare);
const search = (text) => enterText('Medication name', text);
const failCatalog = ({ catalog }) => catalog.setFailing(true);

it('asks for at least 3 letters', async () => {
  await openSearch();

  await search('me');

  expect(screen.getByText(/at least 3 letters/)).toBeOnTheScreen();
});

it('searches only for the text at which typing paused', async () => {
  const { services } = await openSearch();
  const searchSpy = jest.spyOn(services.catalog, 'search');

  for (const text of ['met', 'metf', 'metfo']) fireEvent.changeText(screen.getByLabelText('Medication name'), text);
  await screen.findByRole('button', { name: /^Metformin/ });

  expect(searchSpy.mock.calls).toEqual([['metfo']]);
});

it('shows progress until the results arrive', async () => {
  await openSearch(({ catalog }) => jest.spyOn(catalog, 'search').mockReturnValue(new Promise(() => {})));

  await search('metformin');

  expect(screen.getByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
});

it('loads the index when the opening transition has ended, and not before', async () => {
  const app = await openSearch(({ catalog }) => jest.spyOn(catalog, 'loadIndex'));
  expect(app.services.catalog.loadIndex).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Medication name'), 'appear');

  expect(app.services.catalog.loadIndex).toHaveBeenCalledTimes(1);
});

it('shows the ingredient of a brand', async () => {
  await openSearch();

  await search('tylenol');

  expect(await screen.findByRole('button', { name: /^Tylenol, Brand of acetaminophen/ })).toBeOnTheScreen();
});

it('presents a spelling correction as a suggestion', async () => {
  await openSearch();

  await search('lisinipril');

  expect(await screen.findByText(/^Closest matches for “lisinipril”/)).toBeOnTheScreen();
});

it('does not preselect even a single result', async () => {
  await openSearch();

  await search('warfarin');

  expect(await screen.findByRole('button', { name: /^Warfarin/ })).toBeCollapsed();
});

it('keeps the typed text for manual entry when nothing matches', async () => {
  await openSearch();
  await search(' Qzxwv ');
  await screen.findByText('No matches');

  await press('Enter “Qzxwv” manually');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Qzxwv');
});

it('finds the typed text on Retry once the catalog can be read', async () => {
  const { services } = await openSearch(failCatalog);
  await search('metformin');
  await screen.findByText('Catalog unavailable');
  services.catalog.setFailing(false);

  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Metformin/ })).toBeOnTheScreen();
});
