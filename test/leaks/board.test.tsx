import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { layOutStage } from '../screens/board/renderBoard';
import { pressControl, renderCase } from '../screens/renderApp';
import { createTestDevice } from '../standIns/testDevice';
import { buildMarkedCase, CONFIDENTIAL_STEM, createMarker, findMarkers } from './markedCase';

async function presentMarkedCase() {
  const device = createTestDevice();
  const markedCase = await buildMarkedCase(device);
  await renderCase(markedCase, { device });
  await pressControl('Courtroom Board');
  await pressControl('Present');
  await screen.findByRole('button', { name: 'Reveal' });
  return markedCase;
}

/** Returns the text, accessibility text and image sources of every element that is not hidden. */
function readVisibleContent() {
  const values = screen.root
    .findAll((element) => typeof element.type === 'string' && !isHiddenFromAccessibility(element))
    .flatMap(({ props }) => [...Object.values(props).flat(), props.source?.uri]);
  return values.filter((value) => typeof value === 'string').join('|');
}

test('the board holds no confidential marker before Reveal', async () => {
  await presentMarkedCase();
  expect(findMarkers(readVisibleContent(), CONFIDENTIAL_STEM)).toEqual([]);
});

test('the board renders a confidential image only after Reveal', async () => {
  const { storedName } = (await presentMarkedCase()).exhibits[1].attachment;
  await pressControl('Next exhibit');
  expect(screen.queryByTestId('document-stage', { includeHiddenElements: true })).toBeNull();
  expect(readVisibleContent()).not.toContain(storedName);
  await pressControl('Reveal');
  await layOutStage();
  await waitFor(() => expect(readVisibleContent()).toContain(storedName));
});

test('control: the title marker is found after Reveal', async () => {
  await presentMarkedCase();
  await pressControl('Reveal');
  expect(findMarkers(readVisibleContent(), CONFIDENTIAL_STEM)).toContain(
    createMarker(CONFIDENTIAL_STEM, 'title'),
  );
});
