import AxeBuilder from '@axe-core/playwright';
import { MIN_TARGET_SIZE } from '../../src/constants/scales';
import { buildFullCase } from '../builders/fullCase';
import { getButton, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';
import { SCREENS_BY_AREA, visitScreenStates } from './support/screenStates';

const DISPLAYS = {
  'a phone in light mode': { viewport: { width: 360, height: 760 }, colorScheme: 'light' },
  'a desktop in dark mode': { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
};
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';

async function listAxeViolations(page) {
  // The app has no frames, so axe needs no second page to merge their results in.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(`on ${displayName}`, () => {
    test.use(display);

    for (const [area, screens] of Object.entries(SCREENS_BY_AREA)) {
      test(`the ${area} screens pass axe and have 44-point targets`, async ({ page }) => {
        const { caseData, files } = buildFullCase();
        await restoreCase(page, caseData, files);
        await visitScreenStates(page, screens, async (stateName) => {
          expect.soft(await listAxeViolations(page), stateName).toEqual([]);
          expect.soft(await listSmallTargets(page), stateName).toEqual([]);
        });
      });
    }
  });
}

test('selecting exhibits at 200% browser zoom leaves room for a whole row', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 400 });
  const { caseData, files } = buildFullCase();
  await restoreCase(page, caseData, files);
  await openTab(page, 'Exhibits');
  await getButton(page, 'Select').click();
  const row = page.getByRole('checkbox', { name: /^PX-2 / });
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport({ ratio: 1 });
});
