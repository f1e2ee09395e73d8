import { openScreen } from '@/services/navigation';
import { ask, notify } from '@/stores/feedbackStore';
import { countText } from '@/utils/display';

export interface ImportOutcome {
  fileName: string;
  /** The route that was added, or the saved one that the user chose to open in its place. */
  routeId?: string;
  routeCount: number;
  markerCount: number;
  /** Why the file was refused, or what was left out of it. */
  remarks: string[];
}

/** Shows what came in. Anything refused or left out gets a dialog, which cannot be missed. */
export function reportImport(outcomes: ImportOutcome[]): void {
  const routeCount = outcomes.reduce((sum, outcome) => sum + outcome.routeCount, 0);
  const markerCount = outcomes.reduce((sum, outcome) => sum + outcome.markerCount, 0);
  const [id, ...otherIds] = outcomes.flatMap(({ routeId }) => routeId ?? []);
  if (id && otherIds.length === 0) openScreen('LineDetail', { kind: 'route', id });
  else if (id || markerCount > 0) {
    openScreen('Tabs', { screen: 'Library', params: { kind: id ? 'route' : 'marker' } });
  }

  const added = [
    routeCount > 0 && countText(routeCount, 'route'),
    markerCount > 0 && countText(markerCount, 'marker'),
  ].filter(Boolean);
  const title = added.length > 0 ? `Imported ${added.join(' and ')}` : 'Nothing was imported';
  const message = outcomes
    .filter(({ remarks }) => remarks.length > 0)
    .map(({ fileName, remarks }) => [fileName, ...remarks].join('\n').trim())
    .join('\n\n');
  if (message) void ask({ title, message, choices: [{ answer: 'ok', label: 'OK' }] });
  else if (added.length > 0) notify(`${title}.`);
}
