import { JPEG_BYTES } from '../../builders/attachmentFiles';
import { buildBackupArchive } from '../../builders/backupArchive';
import { buildCase } from '../../builders/caseRecords';
import { buildDepositionText } from '../../builders/depositionText';
import { chooseFiles, getButton, getField } from './actions';

const click =
  (name, role = 'button') =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();
const fill = (label, value) => (page) => getField(page, label).fill(value);
const upload = (label, name, content) => (page) =>
  chooseFiles(page, getButton(page, label), {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });

const QUIET_FRAME_COUNT = 12;
const EXHIBIT_LIST = 'Ex. No.,Description\nPX 7,Lease\nPX 1,New title\nPX-007,Second lease';

/** A row is a route's path and the actions to perform on it. */
export const SCREENS_BY_AREA = {
  'case list': [
    ['/', click(/^Actions for/), click('Rename')],
    ['/new-case', click('Add issue'), click('Save')],
    ['/restore', upload('Choose backup file', 'backup.zip', buildBackupArchive(buildCase()))],
    ['/about'],
  ],
  overview: [
    ['center'],
    ['edit-case?section=caption'],
    ['flags'],
    ['linked-items?issueId=Breach'],
    ['find', fill('Search this case', 'signed')],
    ['witnesses'],
    ['witness-profile?witnessId=witness', click(/^Link exhibits/)],
    ['timeline'],
    ['event-form?eventId=event', fill('Title', 'Changed'), click('Back')],
  ],
  exhibits: [
    ['exhibits', click('Select'), click('Select all shown'), click('Issues')],
    ['exhibits', click(/^PX-1 /)],
    ['file-check'],
    ['import-exhibits', upload('Choose a list', 'list.csv', EXHIBIT_LIST)],
    ['attach-files', upload('Choose files or a zip', 'PX-3.jpg', JPEG_BYTES)],
    ['numbering'],
    ['series-form'],
    ['renumber'],
  ],
  testimony: [
    ['clips', click('Transcripts', 'tab'), click('Designations', 'tab')],
    ['clip-form?clipId=clip'],
    ['import-transcripts', upload('Choose files', 'lee.txt', buildDepositionText())],
    ['transcript-reader?transcriptId=transcript', click(/^45:3 /, 'checkbox'), click('Designate')],
    ['transcript-form?transcriptId=transcript'],
    ['add-designations?transcriptId=transcript'],
    ['designation-form?designationId=designation'],
    ['read-in-script?transcriptId=transcript'],
  ],
  trial: [
    ['trial-run', click('Record', 'tab'), click('Clock', 'tab'), click('Set budget for Them')],
    ['step-form?stepId=step'],
    ['run-mode', click(/^PX-1/)],
    ['run-mode', click('Lee Dep. 45:14')],
    ['record', click('Start court day')],
    ['record-log'],
    ['record-entry-form?entryId=entry'],
    ['compare-with-clerk', fill('The clerk’s admitted exhibits', 'PX 1, 2; the chart')],
    ['before-you-rest', click(/^PX-3/)],
  ],
  board: [
    ['exhibit-viewer?exhibitId=exhibit'],
    ['board-setup'],
    ['board', click('Callout', 'switch'), click('Call up')],
    ['board', click('Leave the board')],
  ],
  export: [
    ['export'],
    ['export-paper?paperKey=exhibitList'],
    ['paper-columns?paperKey=exhibitList'],
    ['binder'],
    ['jury-set'],
    ['backup'],
  ],
};

/** Resolves once a screen is shown, nothing is loading, and the DOM has not changed for `QUIET_FRAME_COUNT` frames. */
function waitUntilSettled(page) {
  return page.evaluate(async (requiredFrameCount) => {
    const busySelector = '[aria-busy=true], [aria-label^=Loading], [role=dialog] [role=progressbar]';
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    while (quietFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoaded = document.querySelector('button') && !document.querySelector(busySelector);
      quietFrameCount = isLoaded ? quietFrameCount + 1 : 0;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}

/** A `path` with no leading slash is relative to the case of `buildFullCase`. */
export function openPath(page, path) {
  return page.goto(path.startsWith('/') ? `/?${path}` : `/?/cases/case/${path}`);
}

/** Calls `inspectState` on each route, and after each of its actions. */
export async function visitScreenStates(page, screens, inspectState) {
  for (const [path, ...actions] of screens) {
    const openRoute = () => openPath(page, path);
    for (const [index, performAction] of [openRoute, ...actions].entries()) {
      await performAction(page);
      await waitUntilSettled(page);
      await inspectState(`${path}, after ${index} actions`);
    }
  }
}
