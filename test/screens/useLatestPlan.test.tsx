import { act, renderHook } from '@testing-library/react-native';
import { useLatestPlan } from '../../src/screens/importing/useLatestPlan';
import { buildCase } from '../builders/caseRecords';

const CASE = buildCase();
const INITIAL_RESULT = { caseData: CASE, settings: { prefix: 'PX' }, plan: 'PX plan' };

/** Each plan stays pending until the test calls `finishPlan` with its prefix. */
function renderPlan() {
  const resolversByPrefix = {};
  const createPlan = ({ prefix }) => new Promise((resolve) => (resolversByPrefix[prefix] = resolve));
  const hook = renderHook((caseData) => useLatestPlan(INITIAL_RESULT, caseData, createPlan), {
    initialProps: CASE,
  });
  return {
    ...hook,
    changePrefix: (prefix) => act(() => hook.result.current.changeSettings({ prefix })),
    finishPlan: (prefix) => act(async () => resolversByPrefix[prefix](`${prefix} plan`)),
  };
}

test('the plan is not current after a setting changes', () => {
  const { result, changePrefix } = renderPlan();
  changePrefix('DX');
  expect(result.current).toMatchObject({ plan: 'PX plan', isCurrent: false });
});

test('the plan is not current after the case changes', () => {
  const { result, rerender } = renderPlan();
  rerender({ ...CASE });
  expect(result.current.isCurrent).toBe(false);
});

test('a superseded plan that finishes last is discarded', async () => {
  const { result, changePrefix, finishPlan } = renderPlan();
  changePrefix('DX');
  changePrefix('JX');
  await finishPlan('JX');
  await finishPlan('DX');
  expect(result.current).toMatchObject({ plan: 'JX plan', isCurrent: true });
});
