import { readFile } from 'node:fs/promises';
import { expect } from './fixtures';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay mounted, so text queries must skip hidden elements. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

export async function chooseOption(scope, groupLabel, optionLabel) {
  await scope
    .getByRole('radiogroup', { name: groupLabel, exact: true })
    .getByRole('radio', { name: optionLabel, exact: true })
    .click();
}

export async function openTab(page, name) {
  await page.getByRole('tablist', { name: 'Case sections' }).getByRole('tab', { name }).click();
}

/** Presses Save and waits for the form to close. */
export async function saveForm(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function confirmDialog(page, buttonLabel) {
  await getButton(page.getByRole('dialog'), buttonLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the app and creates a case. Ends on its Command Center. */
export async function createCase(page, { name = 'Smith v. Acme', issues = ['Breach', 'Damages'] } = {}) {
  await page.goto('/');
  await getButton(page, 'New case').click();
  await getField(page, 'Name').fill(name);
  for (const [index, code] of issues.entries()) {
    await getButton(page, 'Add issue').click();
    await getField(page, `Issue code ${index + 1}`).fill(code);
  }
  await saveForm(page);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** `files` are paths or `{ name, mimeType, buffer }` objects. */
export async function chooseFiles(page, button, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

export async function downloadFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Loads the app once and turns the network off. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function loadAndGoOffline(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
