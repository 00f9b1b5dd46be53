import { buildBoardCase, CONFIDENTIAL_MARKER, PRIVATE_MARKER } from '../builders/boardCase';
import { getButton, getText } from './support/actions';
import { restoreCase } from './support/backup';
import {
  callOutTopThird,
  callUpExhibit,
  dragWithTouch,
  expectCover,
  expectPagePainted,
  getBoardSwitch,
  getExhibitPage,
  leaveBoard,
  markPage,
  openAudienceWindow,
  pressEnterOn,
  stopMirroring,
  submitCallUp,
  tapControl,
} from './support/board';
import { expect, test } from './support/fixtures';

const MARKER_PATTERN = new RegExp(`${PRIVATE_MARKER}|${CONFIDENTIAL_MARKER}|Settlement|Excluded`);

async function expectNoMarkerOnScreen(page) {
  expect(await page.locator('body').innerText()).not.toMatch(MARKER_PATTERN);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(MARKER_PATTERN);
}

async function expectNoMarkerInDocument(page) {
  expect(await page.content()).not.toMatch(MARKER_PATTERN);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  const { caseData, files } = buildBoardCase();
  await restoreCase(page, caseData, files);
  await getButton(page, 'Courtroom Board').click();
  await getButton(page, 'Present').click();
  await expectPagePainted(page, 'PX-1');
});

test('a swipe skips the Excluded exhibit, and the confidential one is hidden until Reveal', async ({
  page,
}) => {
  await dragWithTouch(getExhibitPage(page, 'PX-1'), { x: 0.9, y: 0.5 }, { x: 0.1, y: 0.5 });
  await expect(getText(page, 'Confidential')).toBeVisible();
  await expectNoMarkerOnScreen(page);
  await expect(page.locator('canvas')).toHaveCount(0);
  await getButton(page, 'Reveal').tap();
  await expectPagePainted(page, 'PX-3');
});

test('the call-up list shows no private text', async ({ page }) => {
  await getButton(page, 'Call up').click();
  await submitCallUp(page, 'PX');
  await expect(getText(page, 'Broken coupling')).toBeVisible();
  await expectNoMarkerOnScreen(page);
});

test('a Bates number calls up its page, and a reload returns to it', async ({ page }) => {
  await callUpExhibit(page, 'hm 103');
  await page.reload();
  await expectPagePainted(page, 'PX-1', 3);
});

test('typing on the board calls up the whole typed reference', async ({ page }) => {
  await page.keyboard.type('1 p. 3');
  await page.keyboard.press('Enter');
  await expectPagePainted(page, 'PX-1', 3);
});

test('a clicker turns the page and blanks the screen', async ({ page }) => {
  await page.keyboard.press('PageDown');
  await expectPagePainted(page, 'PX-1', 2);
  await page.keyboard.press('.');
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('side by side, the controls act on the exhibit that was last touched', async ({ page }) => {
  await getBoardSwitch(page, 'Compare side by side').click();
  await submitCallUp(page, '1 p 3');
  await getExhibitPage(page, 'PX-1', 1).tap();
  await getButton(page, 'Next page').click();
  await expectPagePainted(page, 'PX-1', 2);
  await expectPagePainted(page, 'PX-1', 3);
});

test('a box dragged by touch becomes a callout', async ({ page }) => {
  await markPage(getExhibitPage(page, 'PX-1'), 'Callout', { activate: tapControl, drag: dragWithTouch });
  await expect(page.getByTestId('callout')).toBeVisible();
});

test('browser Back offers to save a drawing, which returns with the exhibit', async ({ page }) => {
  await markPage(getExhibitPage(page, 'PX-1'), 'Draw');
  await page.goBack();
  await getButton(page, 'Save and leave').click();
  await getButton(page, 'Continue in private').click();
  await getButton(page, 'Present').click();
  await expect(page.getByTestId('stroke-mark')).toBeVisible();
});

test('browser Back arrives at the cover, however far it goes', async ({ page }) => {
  for (let backCount = 0; backCount < 2; backCount += 1) {
    await page.goBack();
    await expectCover(page);
    await expectNoMarkerOnScreen(page);
  }
});

test('a mirrored screen holds no private text at any address until mirroring stops', async ({ page }) => {
  await getButton(page, 'Board actions').click();
  await getButton(page, 'This screen is mirrored').click();
  await expect(page.getByText('· Mirrored')).toBeVisible();
  await getButton(page, 'Leave the board').click();
  await expect(page).toHaveURL(/board-setup/);
  for (const url of [page.url(), '/']) {
    await page.goto(url);
    await expectCover(page);
    await expectNoMarkerInDocument(page);
  }
  await stopMirroring(page);
  await expect(getText(page, 'Smith v. Acme')).toBeVisible();
});

test.describe('audience window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });
  let audiencePage;

  test.beforeEach(async ({ page }) => {
    audiencePage = await openAudienceWindow(page);
    await getButton(page, 'Publish').click();
    await expectPagePainted(audiencePage, 'PX-1');
  });

  test('follows highlights and callouts', async ({ page }) => {
    await markPage(getExhibitPage(page, 'PX-1'), 'Highlight');
    await expect(audiencePage.getByTestId('highlight-mark')).toBeVisible();
    await callOutTopThird(page, pressEnterOn);
    await expect(audiencePage.getByTestId('callout')).toBeVisible();
  });

  test('holds a confidential exhibit only after it is both published and revealed', async ({ page }) => {
    await callUpExhibit(page, '3');
    await getButton(page, 'Reveal').click();
    await expectPagePainted(page, 'PX-3');
    await expectPagePainted(audiencePage, 'PX-1');
    await expectNoMarkerInDocument(audiencePage);

    await getButton(page, 'Publish').click();
    await expect(getText(audiencePage, 'Confidential')).toBeVisible();
    await expect(audiencePage.locator('canvas')).toHaveCount(0);
    await expectNoMarkerInDocument(audiencePage);

    await getButton(page, 'Reveal').click();
    await expectPagePainted(audiencePage, 'PX-3');
  });

  test('reconnects after the presenter reloads', async ({ page }) => {
    await page.reload();
    await expectCover(audiencePage);
    await getButton(page, 'Publish').click();
    await expectPagePainted(audiencePage, 'PX-1');
  });

  test('returns to the cover when the presenter leaves the board', async ({ page }) => {
    await leaveBoard(page);
    await expectCover(audiencePage);
  });

  test('can be opened again after it is closed', async ({ page }) => {
    await audiencePage.close();
    await expect(getButton(page, 'Open audience window')).toBeVisible();
  });
});
