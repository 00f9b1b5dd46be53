import type { Exhibit } from '../../types/exhibit';

export function isActiveExhibit({ status }: Pick<Exhibit, 'status'>): boolean {
  return status !== 'excluded' && status !== 'withdrawn';
}
