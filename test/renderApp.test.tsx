import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { press } from './screenActions';

it('starts as a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('restarts on the same database', async () => {
  const app = await renderApp();
  await press('I understand');

  await app.restart();

  expect(screen.getByLabelText('People')).toBeOnTheScreen();
});
