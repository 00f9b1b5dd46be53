import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import { memoizeByReference } from '../../utils/memoize';
import { isActiveExhibit } from '../exhibits/exhibitStatus';

interface ReadinessComponent {
  label: string;
  weight: number;
  readyCount: number;
  totalCount: number;
}

export interface Readiness {
  /** 0 to 100, or null while the case has no data to score. */
  score: number | null;
  components: ReadinessComponent[];
}

const countExhibits = memoizeByReference((exhibits: readonly Exhibit[]) => ({
  readyCount: exhibits.filter(({ status }) => status === 'ready' || status === 'admitted').length,
  totalCount: exhibits.filter(isActiveExhibit).length,
}));

function countReady<Item>(items: readonly Item[], isReady: (item: Item) => boolean) {
  return { readyCount: items.filter(isReady).length, totalCount: items.length };
}

export function getReadiness({ exhibits, witnesses, issues, clips, steps }: CaseData): Readiness {
  const exhibitCounts = countExhibits(exhibits);
  const isCovered = ({ id }: { id: string }) =>
    exhibits.some(({ issueIds }) => issueIds.includes(id)) ||
    clips.some(({ issueIds }) => issueIds.includes(id));
  const components = [
    { label: 'Exhibits ready', weight: 40, ...exhibitCounts },
    {
      label: 'Witnesses ready',
      weight: 30,
      ...countReady(witnesses, ({ prepStatus }) => prepStatus === 'ready'),
    },
    { label: 'Issues covered', weight: 20, ...countReady(issues, isCovered) },
    { label: 'Steps done', weight: 10, ...countReady(steps, ({ done }) => done) },
  ];

  // Issues alone are not data: a new case with issues would otherwise score 0.
  const hasData = exhibitCounts.totalCount + witnesses.length + clips.length + steps.length > 0;
  const scoredComponents = components.filter(({ totalCount }) => totalCount > 0);
  if (!hasData || scoredComponents.length === 0) return { score: null, components };

  let points = 0;
  let totalWeight = 0;
  for (const { weight, readyCount, totalCount } of scoredComponents) {
    points += (weight * readyCount) / totalCount;
    totalWeight += weight;
  }
  // toFixed removes floating-point error that would round an exact half down.
  return { score: Math.round(Number(((100 * points) / totalWeight).toFixed(9))), components };
}

export function formatScore(score: number | null): string {
  return score === null ? '—' : String(score);
}
