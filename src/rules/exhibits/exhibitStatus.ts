import type { Exhibit, ExhibitStatus } from '../../types/exhibit';

export function isActiveExhibit({ status }: Pick<Exhibit, 'status'>): boolean {
  return status !== 'excluded' && status !== 'withdrawn';
}

export function isRuledStatus(status: ExhibitStatus | undefined) {
  return status === 'admitted' || status === 'excluded' || status === 'withdrawn';
}
