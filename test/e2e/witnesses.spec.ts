import { buildCase, buildExhibit, buildIssue, buildWitness } from '../builders/caseRecords';
import { confirmDialog, getButton, getField, getText, openTab, saveForm } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 760 } });

test.beforeEach(async ({ page }) => {
  const issues = ['Breach', 'Damages', 'Notice', 'Waiver', 'Fraud'].map((code) => buildIssue({ code }));
  const contract = buildExhibit({ issueIds: [issues[4].id] });
  const exhibits = [contract, buildExhibit({ number: 2, title: 'Invoice' })];
  await restoreCase(
    page,
    buildCase({ issues, exhibits, witnesses: [buildWitness({ exhibitIds: [contract.id] })] }),
  );
  await openTab(page, 'Witnesses');
});

function openProfile(page) {
  return page.getByRole('button', { name: /^Dana Lee/ }).click();
}

test('the matrix pages to the issues that do not fit a phone', async ({ page }) => {
  await getButton(page, 'Next issues').click();
  await expect(getText(page, 'Issues 3–5 of 5')).toBeVisible();
  await getButton(page, 'Fraud, Dana Lee: 1 exhibit').click();
  await expect(getText(page, 'Contract')).toBeVisible();
});

test('an edited outline takes a newly linked exhibit without losing the edits', async ({ page }) => {
  await openProfile(page);
  await getButton(page, 'Generate outline').click();
  await getField(page, 'Outline').fill('Did you sign PX-1?');
  await saveForm(page);

  await openProfile(page);
  await getButton(page, 'Link exhibits').click();
  await page.getByRole('checkbox', { name: /Invoice/ }).click();
  await confirmDialog(page, 'Done');
  await getButton(page, 'Add new lines at the end').click();
  await expect(getField(page, 'Outline')).toHaveValue('Did you sign PX-1?\n\nOther\n• PX-2 Invoice');
});
