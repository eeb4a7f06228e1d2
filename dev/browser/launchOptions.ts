import { type Language, selectLanguage } from '@/locales/catalogs';

import type { SampleName } from '../samples/libraries';
import type { Switches } from '../switches';

interface LaunchOptions {
  language: Language;
  fontScale: number;
  /** Loaded only into empty storage, so that a reload keeps later changes. */
  sampleName: SampleName | null;
  switches: Switches;
  isPanelHidden: boolean;
}

/** Reads a query such as `?language=ja&fontScale=2&sample=month&switch=billingSlow&hidePanel`. */
export function readLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(location.search);
  return {
    language: selectLanguage([query.get('language'), ...navigator.languages.map((tag) => tag.slice(0, 2))]),
    fontScale: Number(query.get('fontScale') ?? 1),
    sampleName: query.get('sample') as SampleName | null,
    switches: Object.fromEntries(query.getAll('switch').map((name) => [name, true])),
    isPanelHidden: query.has('hidePanel'),
  };
}
