import { screen } from '@testing-library/react-native';
import { buildCase, buildExhibit } from '../builders/caseRecords';
import { renderCase } from './renderApp';

test('a tab is mounted, but hidden, before its first visit', async () => {
  await renderCase(buildCase({ exhibits: [buildExhibit({ title: 'Lease' })] }));
  expect(await screen.findByText('Exhibit Binder', { includeHiddenElements: true })).not.toBeVisible();
});
