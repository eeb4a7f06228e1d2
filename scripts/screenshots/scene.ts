import type { Messages } from '@/locales/en';

import type { AppDriver, LaunchQuery } from '../support/AppDriver';

/** A screen state. Without `sample`, it starts from the variant's sample library. */
export interface Scene extends Pick<LaunchQuery, 'sample' | 'switches'> {
  /** Each key names a screenshot, taken after its step. The steps run in order in one page. */
  steps: Record<string, (app: AppDriver, messages: Messages) => Promise<unknown>>;
}

export const NEWEST_SLIP = /^No\. 16 /;
