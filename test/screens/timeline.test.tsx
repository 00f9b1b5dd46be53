import { screen } from '@testing-library/react-native';
import { buildCase, buildEvent, buildIssue } from '../builders/caseRecords';
import { fillField, pressControl, renderCase } from './renderApp';

test('saves an event known only by its month', async () => {
  const { readStoredCase } = await renderCase(buildCase(), { tab: 'Timeline' });
  await pressControl('Add event');
  await fillField('Title', 'Talks begin');
  await pressControl('Month', 'radio');
  await pressControl('Mar', 'radio');
  await fillField('Year of event', '2024');
  await pressControl('Save');
  expect((await readStoredCase()).events).toMatchObject([{ date: '2024-03-01', precision: 'month' }]);
});

test('blocks an event with no date', async () => {
  await renderCase(buildCase(), { tab: 'Timeline' });
  await pressControl('Add event');
  await pressControl('Save');
  expect(await screen.findByText('Date is required.')).toBeOnTheScreen();
});

test('filters events by issue', async () => {
  const issue = buildIssue();
  const events = [
    buildEvent({ title: 'Late delivery', issueIds: [issue.id] }),
    buildEvent({ title: 'Late payment' }),
  ];
  await renderCase(buildCase({ issues: [issue], events }), { tab: 'Timeline' });
  await pressControl('Breach', 'checkbox');
  expect(screen.getByText(/^Late/)).toHaveTextContent('Late delivery');
});
