import { buildTrialCase, PRIVATE_MARKER } from '../builders/trialCase';
import { getButton, getField, getText, loadAndGoOffline } from './support/actions';
import { restoreCase } from './support/backup';
import {
  callOutTopThird,
  callUpExhibit,
  dragWithTouch,
  expectCover,
  expectPagePainted,
  getExhibitPage,
  leaveBoard,
  markPage,
  openAudienceWindow,
  pressEnterOn,
  tapControl,
} from './support/board';
import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const getControl = (page, role, name) => page.getByRole(role, { name, exact: true });
const expectHeading = (page, name) => expect(getControl(page, 'heading', name)).toBeVisible();

/** `activate` operates one control, by touch or by keyboard. */
async function pressSheetButton(page, activate, name) {
  await activate(getButton(page.getByRole('dialog'), name));
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function startTrialDay(page, activate) {
  const { caseData, files } = buildTrialCase();
  await loadAndGoOffline(page);
  await restoreCase(page, caseData, files);
  await activate(getControl(page, 'tab', 'Trial Run'));

  await activate(getControl(page, 'tab', 'Clock'));
  await activate(getButton(page, 'Set budget for Us'));
  await getField(page, 'Hours').fill('1');
  await pressSheetButton(page, activate, 'Save');
  await expect(getText(page, '1:00 left, 2:15 planned, over by 1:15')).toBeVisible();

  await activate(getControl(page, 'tab', 'Steps'));
  await activate(getButton(page, 'Run mode'));
  await activate(getButton(page, 'Start court day'));
  await pressSheetButton(page, activate, 'Start, not mirrored');
  await activate(getControl(page, 'radio', 'Us'));
  await activate(getButton(page, /^Start stopwatch/));
  await activate(getButton(page, 'Mark done & next'));
  await expectHeading(page, 'Cross of Dana Lee');
}

async function examineAndShowContract(page, activate) {
  await activate(getControl(page, 'checkbox', 'You signed px 1 for Acme?'));
  await activate(getButton(page, 'PX-1'));
  await expect(page.getByText(/Lee signed page 4/)).toBeVisible();
  await expect(page.getByText(/a verbal act/)).toBeVisible();
  await pressSheetButton(page, activate, 'Show');
  await expectPagePainted(page, 'PX-1');
}

async function offerContractAndUndoWrongRuling(page, activate) {
  await activate(getButton(page, 'PX-1 Shown'));
  await pressSheetButton(page, activate, 'Offer');
  await activate(getButton(page, 'PX-1 Offered'));
  await pressSheetButton(page, activate, 'Excluded');
  await activate(getButton(page, 'Undo'));
  await activate(getButton(page, 'PX-1 Offered'));
  await pressSheetButton(page, activate, 'Admitted');
}

async function showNotice(page, activate) {
  await activate(getButton(page, 'PX-2'));
  await pressSheetButton(page, activate, 'Show');
  await expectPagePainted(page, 'PX-2');
}

async function impeachWitness(page, activate) {
  await activate(getButton(page, 'Lee Dep. 45:14'));
  await expect(getText(page, 'Lee Deposition, Mar 4, 2026, page 45, line 14')).toBeVisible();
  await expect(getText(page, 'Q. When did you read the notice?')).toBeInViewport();
  await expect(getText(page, 'A. The day it came.')).toBeInViewport();
  await pressSheetButton(page, activate, 'Close');
}

async function reloadMidExamination(page) {
  await page.reload();
  await expect(getControl(page, 'checkbox', 'You signed px 1 for Acme?')).toBeChecked();
  await expect(getButton(page, 'PX-1 Admitted')).toBeVisible();
  await expect(getButton(page, /^Pause stopwatch/)).toBeVisible();
  await expect(getControl(page, 'radio', 'Us')).toBeChecked();
}

async function compareWithClerk(page, activate) {
  await activate(getButton(page, 'Record'));
  await activate(getButton(page, 'Compare with the clerk'));
  await getField(page, 'The clerk’s admitted exhibits').fill('PX 1, 3; DX 101; the blue chart');
  for (const name of ['Agreed (1)', 'Ours only (0)', 'The clerk’s only (2)', 'Not understood (1)']) {
    await expectHeading(page, name);
  }
  await activate(getButton(page, 'Back'));
}

async function offerForgottenNoticeAndEndDay(page, activate) {
  await activate(getButton(page, 'Before you rest'));
  await expectHeading(page, 'Shown but never offered (1)');
  await activate(getButton(page, 'PX-2 Notice of breach Shown Day 1 · Dana Lee'));
  await pressSheetButton(page, activate, 'Offered');
  await expectHeading(page, 'Shown but never offered (0)');
  await expectHeading(page, 'Offered with no ruling (1)');
  await activate(getButton(page, 'Back'));
  await activate(getButton(page, 'End court day'));
  await expect(getButton(page, 'Start court day')).toBeVisible();
}

/** Returns a function that reads every state that the window's document has had since this call. */
async function recordDocumentStates(page) {
  const states = await page.evaluateHandle(() => {
    const snapshots = [document.documentElement.outerHTML];
    const observer = new MutationObserver(() => snapshots.push(document.documentElement.outerHTML));
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    return snapshots;
  });
  return () => states.evaluate((snapshots) => snapshots.join('\n'));
}

test.describe('on a phone', () => {
  test.use({ hasTouch: true });

  test('plays a whole trial day offline by touch', async ({ page }) => {
    await startTrialDay(page, tapControl);
    await examineAndShowContract(page, tapControl);
    await markPage(getExhibitPage(page, 'PX-1'), 'Callout', { activate: tapControl, drag: dragWithTouch });
    await expect(page.getByTestId('callout')).toBeVisible();
    await leaveBoard(page, tapControl);
    await offerContractAndUndoWrongRuling(page, tapControl);
    await reloadMidExamination(page);
    await showNotice(page, tapControl);
    await leaveBoard(page, tapControl);
    await impeachWitness(page, tapControl);
    await compareWithClerk(page, tapControl);
    await offerForgottenNoticeAndEndDay(page, tapControl);
  });
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('plays a whole trial day offline by keyboard, with nothing private in the audience window', async ({
    page,
  }) => {
    await startTrialDay(page, pressEnterOn);
    await examineAndShowContract(page, pressEnterOn);
    const audiencePage = await openAudienceWindow(page, pressEnterOn);
    const readAudienceStates = await recordDocumentStates(audiencePage);
    await pressEnterOn(getButton(page, 'Publish'));
    await expectPagePainted(audiencePage, 'PX-1');
    await callOutTopThird(page, pressEnterOn);
    await expect(audiencePage.getByTestId('callout')).toBeVisible();

    await callUpExhibit(page, 'PX-3', pressEnterOn);
    await pressEnterOn(getButton(page, 'Publish'));
    await expect(getText(audiencePage, 'PX-3')).toBeVisible();
    await leaveBoard(page, pressEnterOn);
    await expectCover(audiencePage);

    await offerContractAndUndoWrongRuling(page, pressEnterOn);
    await showNotice(page, pressEnterOn);
    await pressEnterOn(getButton(page, 'Publish'));
    await expectPagePainted(audiencePage, 'PX-2');
    await leaveBoard(page, pressEnterOn);
    await reloadMidExamination(page);
    await impeachWitness(page, pressEnterOn);
    await compareWithClerk(page, pressEnterOn);
    await offerForgottenNoticeAndEndDay(page, pressEnterOn);

    const audienceStates = await readAudienceStates();
    expect(audienceStates).toContain('PX-2, page 1');
    for (const privateText of [PRIVATE_MARKER, 'PX-3, page', 'Dana Lee', 'Hearsay', 'Admitted']) {
      expect(audienceStates.includes(privateText), privateText).toBe(false);
    }
  });
});
