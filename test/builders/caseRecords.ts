import { createEmptyCase } from '../../src/rules/case/emptyCase';
import { BOARD_ITEM_DEFAULTS } from '../../src/types/boardItem';
import { CLIP_DEFAULTS } from '../../src/types/clip';
import { DESIGNATION_DEFAULTS } from '../../src/types/designation';
import { EXHIBIT_DEFAULTS } from '../../src/types/exhibit';
import { TIMELINE_EVENT_DEFAULTS } from '../../src/types/timelineEvent';
import { TRIAL_STEP_DEFAULTS } from '../../src/types/trialStep';
import { WITNESS_DEFAULTS } from '../../src/types/witness';

export const TEST_TIMESTAMP = '2027-03-01T12:00:00.000Z';
const CITE_RANGE = { startPage: 45, startLine: 3, endPage: 45, endLine: 20 };

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildEditContext(overrides = {}) {
  return { now: TEST_TIMESTAMP, today: '2027-03-01', createId: createTestId, ...overrides };
}

export function buildCase({ details = {}, ...collections } = {}) {
  const emptyCase = createEmptyCase(createTestId(), TEST_TIMESTAMP);
  return {
    ...emptyCase,
    ...collections,
    details: { ...emptyCase.details, name: 'Smith v. Acme', ...details },
  };
}

export function buildIssue(overrides = {}) {
  return { id: createTestId(), code: 'Breach', label: '', ...overrides };
}

export function buildExhibit({ prefix = 'PX', number = 1, suffix = '', ...overrides } = {}) {
  const exhibitNumber = { prefix, number, suffix, label: `${prefix}-${number}${suffix}` };
  return {
    ...EXHIBIT_DEFAULTS,
    ...exhibitNumber,
    id: createTestId(),
    title: 'Contract',
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildWitness(overrides = {}) {
  return { ...WITNESS_DEFAULTS, id: createTestId(), name: 'Dana Lee', ...overrides };
}

export function buildClip(overrides = {}) {
  return {
    ...CLIP_DEFAULTS,
    ...CITE_RANGE,
    id: createTestId(),
    source: 'Lee Dep.',
    text: 'I signed it.',
    ...overrides,
  };
}

export function buildDesignation(overrides = {}) {
  return { ...DESIGNATION_DEFAULTS, ...CITE_RANGE, id: createTestId(), ...overrides };
}

export function buildEvent(overrides = {}) {
  return {
    ...TIMELINE_EVENT_DEFAULTS,
    id: createTestId(),
    date: '2024-03-14',
    title: 'Contract signed',
    ...overrides,
  };
}

export function buildStep(overrides = {}) {
  return {
    ...TRIAL_STEP_DEFAULTS,
    id: createTestId(),
    title: 'Opening statement',
    plannedMin: 10,
    ...overrides,
  };
}

export function buildBoardItem(overrides = {}) {
  return { ...BOARD_ITEM_DEFAULTS, id: createTestId(), ...overrides };
}
