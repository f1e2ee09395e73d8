import type { Activity, MarkerIcon } from '@/config/choices';
import { foldText } from '@/core/text';

/** GPX leaves `type` and `sym` free. These are the words that devices and sites put there. */
export const ACTIVITY_TYPES: Record<Activity, string> = {
  hike: 'hiking',
  ski: 'skiing',
  bike: 'cycling',
  run: 'running',
  other: 'other',
};

const ACTIVITY_WORDS: [RegExp, Activity][] = [
  [/cycl|bik|\bride|mtb|vtt|velo/, 'bike'],
  [/ski|snowboard/, 'ski'],
  [/run|jog/, 'run'],
  [/hik|walk|trek|mountaineer|rando/, 'hike'],
  [/^other$/, 'other'],
];

const ICON_WORDS: [RegExp, MarkerIcon][] = [
  [/summit|peak|sommet/, 'summit'],
  [/spring|drinking|water source|^water$|fountain/, 'spring'],
  [/viewpoint|scenic|overlook/, 'viewpoint'],
  [/camp/, 'campsite'],
  [/incident|danger|skull/, 'incident'],
  [/parking/, 'parking'],
  [/shelter|lodg|refuge|hut\b/, 'shelter'],
];

function lookUp<T>(words: [RegExp, T][], text: string): T | undefined {
  const folded = foldText(text);
  return words.find(([word]) => word.test(folded))?.[1];
}

export const activityOfType = (type: string) => lookUp(ACTIVITY_WORDS, type) ?? null;
export const iconOfSymbol = (symbol: string) => lookUp(ICON_WORDS, symbol) ?? 'generic';
