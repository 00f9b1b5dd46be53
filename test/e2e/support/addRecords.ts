import { chooseFiles, chooseOption, fillFields, getButton, openTab, saveForm } from './actions';

const TAB_BY_NOUN = {
  exhibit: 'Exhibits',
  witness: 'Witnesses',
  clip: 'Clips',
  event: 'Timeline',
  step: 'Trial Run',
};

export async function openNewRecordForm(page, noun) {
  await openTab(page, TAB_BY_NOUN[noun]);
  await getButton(page, `Add ${noun}`).first().click();
}

/** Adds a record through its form. `fields` and `options` are keyed by label. */
export async function addRecord(page, noun, fields, { options = {}, issues = [], photoPath } = {}) {
  await openNewRecordForm(page, noun);
  await fillFields(page, fields);
  for (const [label, option] of Object.entries(options)) await chooseOption(page, label, option);
  for (const name of issues) await page.getByRole('checkbox', { name }).click();
  if (photoPath) {
    await chooseFiles(page, getButton(page, 'Choose photo'), photoPath);
    await page.getByText('SHA-256').waitFor();
  }
  await saveForm(page);
}
