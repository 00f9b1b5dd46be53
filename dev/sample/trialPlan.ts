import type { Mark } from '../../src/types/boardItem';
import type { Issue } from '../../src/types/issue';
import type { TimelineEvent } from '../../src/types/timelineEvent';
import type { TrialStep } from '../../src/types/trialStep';
import type { Witness } from '../../src/types/witness';

export const SAMPLE_ISSUES: Issue[] = [
  { id: 'breach', code: 'Breach', label: 'Failure to hold the load at 0°F' },
  { id: 'notice', code: 'Notice', label: 'What Penrose knew, and when' },
  { id: 'causation', code: 'Causation', label: '' },
  { id: 'damages', code: 'Damages', label: 'Cargo value and lost profit' },
  { id: 'mitigation', code: 'Mitigation', label: '' },
];

export const SAMPLE_WITNESSES: (Pick<Witness, 'id'> & Partial<Witness>)[] = [
  {
    id: 'pena',
    name: 'Inés Peña',
    role: 'Chief operating officer, Harbor Mill',
    prepStatus: 'ready',
    notes: 'Keep her to the documents on the contract terms.',
    exhibitIds: ['px-1', 'px-2', 'px-6'],
  },
  {
    id: 'nguyen',
    name: 'Dr. Linh Nguyễn',
    role: 'Refrigeration engineer',
    prepStatus: 'ready',
    exhibitIds: ['px-4', 'px-5'],
    clipIds: ['webb-doors'],
  },
  {
    id: 'nowak',
    name: 'Łukasz Nowak',
    role: 'Controller, Harbor Mill',
    callPlan: 'may',
    exhibitIds: ['px-7'],
    flag: { open: true, text: 'Away until the second day of trial.' },
  },
  {
    id: 'lee',
    name: 'Dana Lee',
    role: 'Vice president of fleet operations, Penrose',
    side: 'opposing',
    examType: 'cross',
    prepStatus: 'inProgress',
    exhibitIds: ['px-1', 'px-3', 'dx-101'],
    clipIds: ['lee-limit', 'lee-knew', 'lee-alarm'],
  },
  {
    id: 'webb',
    name: 'Marcus Webb',
    role: 'Receiving manager, Valley Grocers',
    side: 'neutral',
    prepStatus: 'ready',
    appearance: 'deposition',
    exhibitIds: ['px-5', 'px-5a'],
    clipIds: ['webb-doors', 'webb-rejected'],
  },
];

export const SAMPLE_EVENTS: (Pick<TimelineEvent, 'date'> & Partial<TimelineEvent>)[] = [
  {
    date: '2019-01-01',
    precision: 'year',
    title: 'Harbor Mill begins supplying Valley Grocers',
    issueIds: ['damages'],
  },
  {
    date: '2023-03-14',
    title: 'The parties sign the carriage contract',
    description: 'Penrose promises 0°F and notice of any alarm within two hours.',
    issueIds: ['breach'],
    exhibitIds: ['px-1'],
    clipIds: ['lee-limit'],
  },
  {
    date: '2024-05-01',
    precision: 'month',
    title: 'Penrose restricts repair spending',
    issueIds: ['notice'],
    exhibitIds: ['px-8'],
  },
  {
    date: '2024-06-27',
    title: 'Lee defers the compressor repair',
    description: '“Clear the code and keep it rolling.”',
    issueIds: ['notice'],
    exhibitIds: ['px-3'],
    clipIds: ['lee-knew'],
  },
  { date: '2024-07-12', title: 'The load leaves Salem at −9°F', exhibitIds: ['px-2'] },
  {
    date: '2024-07-13',
    title: 'The unit shuts down at 4:06 a.m.',
    description: 'Nobody sees the alarm for 38 hours.',
    issueIds: ['breach', 'causation'],
    exhibitIds: ['px-4'],
    clipIds: ['lee-alarm'],
  },
  {
    date: '2024-07-15',
    title: 'Valley Grocers rejects all 22 pallets',
    issueIds: ['damages'],
    exhibitIds: ['px-5', 'px-5a'],
    clipIds: ['webb-rejected'],
  },
  { date: '2024-07-22', title: 'Harbor Mill mails its claim', issueIds: ['notice'], exhibitIds: ['px-6'] },
];

export const SAMPLE_STEPS: Partial<TrialStep>[] = [
  {
    title: 'Opening statement',
    type: 'opening',
    plannedMin: 25,
    actualMin: 28,
    trialDay: 1,
    hotCue: 'They knew, and they kept it rolling.',
  },
  {
    title: 'Penrose’s opening',
    type: 'opening',
    chargedSide: 'them',
    plannedMin: 25,
    actualMin: 31,
    trialDay: 1,
  },
  {
    id: 'pena-direct',
    title: 'Direct of Inés Peña',
    plannedMin: 60,
    actualMin: 72,
    trialDay: 1,
    witnessId: 'pena',
    exhibitIds: ['px-1', 'px-2', 'px-6'],
  },
  {
    id: 'pena-cross',
    title: 'Penrose’s cross of Inés Peña',
    chargedSide: 'them',
    plannedMin: 45,
    actualMin: 49,
    trialDay: 1,
    witnessId: 'pena',
  },
  { title: 'Lunch recess', type: 'break', chargedSide: 'notCharged', plannedMin: 60, trialDay: 1 },
  {
    id: 'nguyen-direct',
    title: 'Direct of Dr. Nguyễn',
    plannedMin: 50,
    actualMin: 46,
    trialDay: 1,
    witnessId: 'nguyen',
    hotCue: 'Thirty-eight hours.',
    exhibitIds: ['px-4'],
  },
  {
    title: 'Cross of Dana Lee',
    plannedMin: 75,
    trialDay: 2,
    witnessId: 'lee',
    hotCue: 'Commit her to June 27 before showing PX-3.',
    exhibitIds: ['px-3'],
    clipIds: ['lee-knew'],
  },
  {
    title: 'Read in Marcus Webb',
    plannedMin: 15,
    trialDay: 2,
    witnessId: 'webb',
    hotCue: 'Leave PX-5 on the board.',
    exhibitIds: ['px-5', 'px-5a'],
  },
  {
    title: 'Direct of Łukasz Nowak',
    plannedMin: 40,
    trialDay: 2,
    witnessId: 'nowak',
    hotCue: 'Ask to clear the gallery first.',
    exhibitIds: ['px-7'],
  },
  { title: 'Penrose’s case', type: 'other', chargedSide: 'them', plannedMin: 240, trialDay: 3 },
  { title: 'Closing argument', type: 'argument', plannedMin: 40, trialDay: 3 },
];

/** Highlights and calls out the second paragraph of PX-3. */
export const SAMPLE_MARKS_BY_EXHIBIT_ID: Record<string, Mark[]> = {
  'px-3': [
    {
      kind: 'highlight',
      pageNumber: 1,
      points: [
        { x: 0.562, y: 0.228 },
        { x: 0.865, y: 0.25 },
      ],
    },
    {
      kind: 'callout',
      pageNumber: 1,
      points: [
        { x: 0.1, y: 0.215 },
        { x: 0.9, y: 0.28 },
      ],
    },
  ],
};
