import { parseOutlineLines } from '../../src/rules/trial/outlineLines';
import { buildCase, buildStep, buildWitness } from '../builders/caseRecords';
import { buildTrialCase } from '../builders/trialCase';
import { getButton, getText, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { dragWithMouse, dragWithTouch } from './support/board';
import { expect, test } from './support/fixtures';
import { readStoredEntries } from './support/indexedDb';

test.use({ hasTouch: true });

async function openLongRun(page) {
  const steps = Array.from({ length: 800 }, (_, index) => buildStep({ title: `Step ${index + 1}` }));
  await restoreCase(page, buildCase({ steps }));
  await openTab(page, 'Trial Run');
}

async function scrollOutline(page) {
  await openTab(page, 'Trial Run');
  await getButton(page, 'Run mode').click();
  await page.getByRole('checkbox', { name: /^You signed/ }).hover();
  await page.mouse.wheel(0, 2_000);
}

for (const [pointerName, drag] of Object.entries({ mouse: dragWithMouse, touch: dragWithTouch })) {
  test(`drags a step by ${pointerName}`, async ({ page }) => {
    await openLongRun(page);
    await drag(page.getByTestId('drag-handle-1'), { x: 0.5, y: 0.5 }, { x: 0.5, y: 2.8 });
    await expect(getText(page, '3. Step 1')).toBeVisible();
  });
}

test('a step held at the edge scrolls the list past the mounted rows', async ({ page }) => {
  await openLongRun(page);
  await page.getByTestId('drag-handle-1').hover();
  await page.mouse.down();
  await page.mouse.move(340, page.viewportSize().height - 20, { steps: 10 });
  await expect(page.getByText(/^\d{3}\. Step 1$/)).toBeVisible();
  await page.mouse.up();
  await expect(page.getByText(/^Moved step 1 to \d{3}$/)).toBeVisible();
});

test('the outline reopens where it was scrolled to', async ({ page }) => {
  const { caseData, files } = buildTrialCase();
  await restoreCase(page, { ...caseData, steps: caseData.steps.slice(1) }, files);
  await scrollOutline(page);
  await expect
    .poll(async () => JSON.stringify(await readStoredEntries(page)))
    .toMatch(/positionKeys\\":\[\\"/);
  const lineText = await page.evaluate(
    () => document.elementFromPoint(200, 400).closest('[role=checkbox]').innerText,
  );

  await page.reload();
  await expect(getText(page, /Privileged question \d+/.exec(lineText)[0])).toBeInViewport();
});

test('the reopened outline stays on its line when the lines above it are measured', async ({ page }) => {
  const questions = Array.from({ length: 40 }, (_, index) => `Question ${index + 1}?`);
  questions[18] = 'A long question. '.repeat(40);
  const witness = buildWitness({ outline: questions.join('\n'), outlineEdited: true });
  const outlineProgress = { tickKeys: [], positionKeys: parseOutlineLines(witness.outline, [])[20].keys };
  const steps = [buildStep({ witnessId: witness.id, outlineProgress })];
  await restoreCase(page, buildCase({ witnesses: [witness], steps }));
  await openTab(page, 'Trial Run');
  await getButton(page, 'Run mode').click();
  await expect(page.getByText(/^A long question/)).toBeAttached();
  await expect(getText(page, 'Question 21?')).toBeInViewport();
});

test('a witness’s next step opens on its title and leads back to the last tick', async ({ page }) => {
  const { caseData, files } = buildTrialCase();
  const cross = caseData.steps[1];
  const steps = [cross, buildStep({ title: 'Cross, continued', witnessId: cross.witnessId })];
  await restoreCase(page, { ...caseData, steps }, files);
  await scrollOutline(page);
  await page.getByRole('checkbox', { name: 'Privileged question 25' }).click();
  await getButton(page, 'Mark done & next').click();
  await expect(page.getByRole('heading', { name: 'Cross, continued' })).toBeInViewport();
  await getButton(page, 'Go to where you left off').click();
  await expect(getText(page, 'Privileged question 26')).toBeInViewport();
});
