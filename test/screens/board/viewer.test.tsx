import { screen } from '@testing-library/react-native';
import { buildCaseWithFiles, writeCaseFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { fillField, pressControl, renderCase } from '../renderApp';
import { fireGesture, layOutStage } from './renderBoard';

async function renderViewer(attachment) {
  const device = createTestDevice();
  const caseWithFiles = buildCaseWithFiles([{ title: 'Supply agreement', content: 'original', attachment }]);
  await writeCaseFiles(device, caseWithFiles);
  await renderCase(caseWithFiles.caseData, { tab: 'Exhibits', device });
  await pressControl(/Supply agreement/);
  await pressControl('View file');
  await layOutStage();
}

test('a swipe turns the page', async () => {
  await renderViewer({ pageCount: 3 });
  await fireGesture('swipe', { translationX: -200 });
  expect(await screen.findByLabelText('PX-1, page 2 of 3')).toBeVisible();
});

test('a page past the end is refused beside the field', async () => {
  await renderViewer({ pageCount: 3 });
  await pressControl('1 of 3, go to page');
  await fillField('Page or Bates number', '4');
  await pressControl('Go');
  expect(screen.getByText(/Enter a page from 1 to 3/)).toBeOnTheScreen();
});

test('displays an image', async () => {
  await renderViewer({ kind: 'image' });
  expect(await screen.findByLabelText('PX-1, page 1 of 1')).toBeVisible();
});
