import { click } from '../../scripts/screenshots/pageActions';
import { expect, test } from './support/fixtures';

// The fixture fails a test on any uncaught error in the page.

test('Today shows the remaining doses after a person was deleted while it was hidden', async ({
  page,
  openPreview,
}) => {
  await openPreview({ sample: 'reference', now: '2027-01-14T20:30' });
  await expect(page.getByRole('button', { name: /^Taken: Latanoprost/ })).toBeInViewport();

  await click(page, 'tab', 'People');
  await click(page, 'button', /^Mom \d/);
  await click(page, 'button', 'Edit Mom');
  await click(page, 'button', 'Delete person');
  await click(page, 'button', 'Delete');
  await click(page, 'tab', 'Today');

  await expect(page.getByRole('button', { name: /^Taken: Amoxicillin, Leo, 8:00.PM/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Taken: Latanoprost/ })).toHaveCount(0);
});
