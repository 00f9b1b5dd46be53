import { CancelledError } from '../../src/utils/errors';
import { ignoreProgress, mapWithProgress, waitCancellably } from '../../src/utils/progress';
import { cancelAfter } from '../standIns/cancellation';

test('waitCancellably answers Cancel while the operation is pending', async () => {
  await expect(waitCancellably(new Promise(() => {}), cancelAfter(1))).rejects.toThrow(CancelledError);
});

test('waitCancellably rejects as the operation does', async () => {
  await expect(waitCancellably(Promise.reject(new Error('ENOSPC')), ignoreProgress)).rejects.toThrow(
    'ENOSPC',
  );
});

test('mapWithProgress maps no further items after Cancel', async () => {
  const mapItem = jest.fn();
  await expect(mapWithProgress(new Array(1000).fill(0), mapItem, cancelAfter(1))).rejects.toThrow(
    CancelledError,
  );
  expect(mapItem.mock.calls.length).toBeLessThan(100);
});
