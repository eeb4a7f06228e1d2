import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { FailureView } from '@/components/startup/FailureView';
import { LibrarySkeleton } from '@/components/startup/LibrarySkeleton';
import { createSlipFont } from '@/core/font/slipFont';
import type { AppServices } from '@/interfaces/services.interface';
import { NewerVersionError } from '@/services/storage/documents';
import { loadStores } from '@/store/stores';

import { type AppData, DataContext } from './DataContext';
import { useMessages, useServices } from './EnvironmentContext';

type LoadState =
  { status: 'loading' } | { status: 'loaded'; data: AppData } | { status: 'failed'; error: unknown };

async function loadAppData(services: AppServices): Promise<AppData> {
  const [stores, minchoBytes, gothicBytes] = await Promise.all([
    loadStores(services),
    services.loadFontBytes('mincho'),
    services.loadFontBytes('gothic'),
  ]);
  return { stores, fonts: { mincho: createSlipFont(minchoBytes), gothic: createSlipFont(gothicBytes) } };
}

export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { startup } = useMessages();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    // A share target can read its file after the share sheet has closed, so exports live until the next launch.
    services.files.removeTemporaryFiles();
    loadAppData(services).then(
      (data) => setState({ status: 'loaded', data }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services]);

  if (state.status === 'loading') return <LibrarySkeleton />;
  if (state.status === 'failed') {
    const message =
      state.error instanceof NewerVersionError ? startup.newerVersionMessage : startup.failureMessage;
    return <FailureView title={startup.failureTitle} message={message} />;
  }
  return <DataContext value={state.data}>{children}</DataContext>;
}
