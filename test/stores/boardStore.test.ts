import { getAudienceFrame, listShownExhibits } from '../../src/rules/presenting/publicContent';
import { getActivePane } from '../../src/rules/presenting/scenes';
import { createBoardStore } from '../../src/stores/board/boardStore';
import { buildBoardCase, buildMark, PRIVATE_MARKER } from '../builders/boardCase';
import { buildCaseWithFiles } from '../builders/storedAttachments';

const { caseData } = buildBoardCase();
const [publicExhibit, , confidentialExhibit, offBoardExhibit] = caseData.exhibits;
const CONCEALED_CONTENT = { label: 'PX-3', confidentiality: 'confidential', body: null };

let store;
let board;
const getFrame = () => getAudienceFrame(caseData.details.id, caseData.exhibits, store.getState());
const getPane = () => getActivePane(store.getState());
const listShownLabels = () =>
  listShownExhibits(caseData.exhibits, store.getState()).map(({ label }) => label);

beforeEach(() => {
  store = createBoardStore(() => caseData);
  board = store.getState();
  board.setHasAudienceWindow(false);
  board.openExhibit(publicExhibit, 1);
});

describe('sequence', () => {
  test('a clicker continues from the last page to the next board item', () => {
    board.openExhibit(publicExhibit, 3);
    board.advancePresentation(1);
    expect(getPane().exhibitId).toBe('px-3');
  });

  test('a clicker stops at the end of an exhibit that is not on the board', () => {
    board.openExhibit(offBoardExhibit, 1);
    board.advancePresentation(1);
    expect(getPane().exhibitId).toBe('px-4');
  });

  test.each([
    [1, 'px-3'],
    [-1, 'px-1'],
  ])('after a call-up, offset %i resumes the board at %s', (offset, expectedId) => {
    board.openExhibit(offBoardExhibit, 1);
    board.openAdjacentExhibit(offset);
    expect(getPane().exhibitId).toBe(expectedId);
  });

  test('moving on behind Blank shows nothing', () => {
    board.toggleBlank();
    board.openExhibit(offBoardExhibit, 1);
    expect(listShownLabels()).toEqual([]);
  });

  test('a confidential exhibit counts as shown only after Reveal', () => {
    board.callUpExhibit(confidentialExhibit, 1, { isSideBySide: true });
    expect(listShownLabels()).toEqual(['PX-1']);
    board.setIsRevealed(true);
    expect(listShownLabels()).toEqual(['PX-1', 'PX-3']);
  });
});

test('an exhibit with the file of a confidential one is concealed until Reveal', () => {
  const { caseData: caseWithCopy } = buildCaseWithFiles([
    { content: 'Memo' },
    { content: 'Memo', confidentiality: 'confidential' },
  ]);
  const copyStore = createBoardStore(() => caseWithCopy);
  copyStore.getState().openExhibit(caseWithCopy.exhibits[0], 1);
  expect(getAudienceFrame('case', caseWithCopy.exhibits, copyStore.getState()).panes).toEqual([
    { ...CONCEALED_CONTENT, label: 'PX-1' },
  ]);
});

describe('mark-up', () => {
  test('unsaved marks return with their exhibit', () => {
    board.addMark(buildMark());
    board.openAdjacentExhibit(1);
    board.openAdjacentExhibit(-1);
    expect(getPane().marks).toEqual([buildMark()]);
  });

  test('Undo restores a cleared page', () => {
    board.addMark(buildMark());
    board.clearPageMarks();
    board.undoMarkChange();
    expect(getPane().marks).toEqual([buildMark()]);
  });

  test('a drag that becomes a pinch leaves no mark', () => {
    board.selectTool('stroke');
    board.beginDrag({ x: 0.1, y: 0.1 });
    board.cancelDrag();
    board.moveDrag({ x: 0.5, y: 0.5 });
    board.finishDrag();
    expect(getPane().marks).toEqual([]);
  });
});

describe('audience frame', () => {
  beforeEach(() => {
    board.setHasAudienceWindow(true);
    board.publishPreview();
  });

  test('holds no private field of the published exhibit', () => {
    expect(getFrame().panes).toMatchObject([{ body: { title: 'Supply agreement' } }]);
    expect(JSON.stringify(getFrame())).not.toContain(PRIVATE_MARKER);
  });

  test('does not change during a preview, even of the published exhibit', () => {
    const frame = getFrame();
    board.openExhibit(publicExhibit, 1);
    board.addMark(buildMark());
    board.turnPage(1);
    expect(getFrame()).toEqual(frame);
  });

  test('does not inherit a Reveal from the preview', () => {
    board.openExhibit(confidentialExhibit, 1);
    board.setIsRevealed(true);
    board.publishPreview();
    expect(getFrame().panes).toEqual([CONCEALED_CONTENT]);
  });

  test('is concealed by backgrounding, also during a preview', () => {
    board.openExhibit(confidentialExhibit, 1);
    board.publishPreview();
    board.setIsRevealed(true);
    board.openExhibit(publicExhibit, 1);
    board.concealAllPanes();
    expect(getFrame().panes).toEqual([CONCEALED_CONTENT]);
  });

  test('is empty for a newly opened window', () => {
    board.setHasAudienceWindow(false);
    board.openExhibit(offBoardExhibit, 1);
    board.setHasAudienceWindow(true);
    expect(getFrame().panes).toEqual([]);
  });

  test('holds no exhibit during Blank', () => {
    board.toggleBlank();
    expect(getFrame()).toEqual({ isBlank: true, panes: [] });
  });
});
