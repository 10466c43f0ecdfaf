import axe from 'axe-core';
import { applyTheme, DISPLAYS, openState, THEMES } from '../../scripts/screenshots/displays';
import { scrollToButton } from '../../scripts/screenshots/pageActions';
import { SCREEN_STATES } from '../../scripts/screenshots/screenStates';
import { MIN_TOUCH_TARGET } from '../../src/theme/layout';
import { expect, test } from './support/fixtures';
import { listLayoutFaults } from './support/layoutAudit';

/** Checks the app, without the simulated phone around it or the report, which is a document of its own. */
async function listAxeViolations(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const context = { include: ['#root'], exclude: ['.preview-ui'] };
    const { violations } = await window.axe.run(context, { iframes: false, resultTypes: ['violations'] });
    // axe leaves text that has scrolled out of view out of a control's label, so the rest no longer matches its name.
    function isScrolledPast(id, { target }) {
      if (id !== 'label-content-name-mismatch') return false;
      const control = document.querySelector(target[0]);
      let scroller = control;
      while (scroller !== null && scroller.scrollTop === 0) scroller = scroller.parentElement;
      return scroller !== null && control.getBoundingClientRect().top < scroller.getBoundingClientRect().top;
    }
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => !isScrolledPast(id, node))
        .map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
    );
  });
}

for (const display of DISPLAYS) {
  for (const state of SCREEN_STATES) {
    test(`${state.name} is accessible on the ${display.name} display`, async ({ page }) => {
      await openState(page, state, display);

      const faults = new Set();
      for (const theme of THEMES) {
        await applyTheme(page, theme);
        for (const violation of await listAxeViolations(page)) faults.add(violation);
      }
      for (const fault of await page.evaluate(listLayoutFaults, MIN_TOUCH_TARGET)) faults.add(fault);

      expect([...faults]).toEqual([]);
    });
  }
}

test('case 21: an 80-character name wraps at 320 points and 200% text, and every action is reachable', async ({
  page,
  openPreview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview({ sample: 'longNames', fontScale: 2 });

  for (const action of ['Taken', 'Late', 'Missed']) {
    await expect(await scrollToButton(page, new RegExp(`^${action}: Hydrochlorothiazide`))).toBeInViewport({
      ratio: 0.99,
    });
  }
  await expect(page.getByRole('button', { name: /^Hydrochlorothiazide/ }).first()).toContainText(
    /combination.*1½\stablets.*8:00\sAM/,
  );
  expect(await page.evaluate(listLayoutFaults, MIN_TOUCH_TARGET)).toEqual([]);
});

test('the checks report a page that has each fault', async ({ page }) => {
  await page.setContent(`<div id="root">
    <button style="width: 30px; height: 30px"></button>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long for its box</p>
    <p style="margin: 0">First</p><p style="margin-top: -16px">Second</p></div>`);

  expect(await listAxeViolations(page)).toContainEqual(expect.stringContaining('button-name'));
  expect(await page.evaluate(listLayoutFaults, MIN_TOUCH_TARGET)).toEqual([
    'Small target 30x30: ',
    'Clipped text: Far too long for its box',
    'Overlapping text: First / Second',
  ]);
});
