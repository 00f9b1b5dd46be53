import {
  confirmDialog,
  createCase,
  getButton,
  getField,
  getText,
  openTab,
  saveForm,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseCaseAction(page, action) {
  await getButton(page, 'All cases').click();
  await getButton(page, 'Actions for Smith v. Acme').click();
  await getButton(page, action).click();
}

test.beforeEach(({ page }) => createCase(page));

test('renames a case', async ({ page }) => {
  await chooseCaseAction(page, 'Rename');
  await getField(page, 'Name').fill('Smith v. Apex');
  await confirmDialog(page, 'Save');
  await expect(getText(page, 'Smith v. Apex')).toBeVisible();
});

test('duplicates a case with its issues', async ({ page }) => {
  await chooseCaseAction(page, 'Duplicate');
  await getText(page, 'Smith v. Acme (copy)').click();
  await expect(getText(page, 'Damages')).toBeVisible();
});

test('deletes a case only after its name is typed', async ({ page }) => {
  await chooseCaseAction(page, 'Delete');
  await expect(getButton(page, 'Delete case')).toBeDisabled();
  await getField(page, 'Type the case name to confirm').fill('Smith v. Acme');
  await confirmDialog(page, 'Delete case');
  await expect(getText(page, 'No cases yet. Create your first case.')).toBeVisible();
});

test('a reload stays on the same screen', async ({ page }) => {
  await getButton(page, 'Edit case').click();
  await expect(page).toHaveURL(/edit-case/);
  await page.reload();
  await expect(getField(page, 'Name')).toHaveValue('Smith v. Acme');
});

test('the browser Back button returns to the previous tab', async ({ page }) => {
  await openTab(page, 'Timeline');
  await expect(page).toHaveURL(/timeline/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Smith v. Acme' })).toBeVisible();
});

test('the browser Back button asks before leaving a changed form', async ({ page }) => {
  await getButton(page, 'Edit case').click();
  await getField(page, 'Court').fill('D. Or.');
  await page.goBack();
  await confirmDialog(page, 'Keep editing');
  await expect(getField(page, 'Court')).toHaveValue('D. Or.');
});

test('a date typed with a two-digit year is in this century', async ({ page }) => {
  await getButton(page, 'Edit case').click();
  await page.getByLabel('Trial date', { exact: true }).pressSequentially('030431');
  await saveForm(page);
  await getButton(page, 'Edit case').click();
  await expect(page.getByLabel('Trial date', { exact: true })).toHaveValue('2031-03-04');
});
