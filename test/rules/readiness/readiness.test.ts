import { getReadiness } from '../../../src/rules/readiness/readiness';
import {
  buildCase,
  buildClip,
  buildExhibit,
  buildIssue,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';

const issues = [buildIssue(), buildIssue({ code: 'Damages' })];
const buildExhibits = (...statuses) => statuses.map((status) => buildExhibit({ status }));

test.each([
  ['an empty case', {}, null],
  ['issues alone', { issues }, null],
  ['only withdrawn exhibits', { issues, exhibits: buildExhibits('withdrawn') }, null],
  ['a clip with every denominator at zero', { clips: [buildClip()] }, null],
  ['an issue covered by a clip', { issues, clips: [buildClip({ issueIds: [issues[0].id] })] }, 50],
  [
    'Ready and Admitted among active exhibits',
    { exhibits: buildExhibits('ready', 'admitted', 'draft', 'excluded', 'withdrawn') },
    67,
  ],
  ['an exact half', { steps: Array.from({ length: 8 }, (_, index) => buildStep({ done: index === 0 })) }, 13],
  [
    'three components, rescaled',
    {
      issues,
      exhibits: [buildExhibit({ status: 'ready', issueIds: [issues[0].id] }), buildExhibit()],
      witnesses: [buildWitness({ prepStatus: 'ready' })],
    },
    67,
  ],
  [
    'all four components',
    {
      issues,
      exhibits: buildExhibits('ready'),
      witnesses: [buildWitness()],
      steps: [buildStep({ done: true })],
    },
    50,
  ],
])('scores %s', (_name, collections, expectedScore) => {
  expect(getReadiness(buildCase(collections)).score).toBe(expectedScore);
});
