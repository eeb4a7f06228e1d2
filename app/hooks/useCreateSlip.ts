import { CommonActions, useNavigation } from '@react-navigation/native';

import { MAX_STORED_SLIP_COUNT } from '@/core/library/libraryIndex';
import { getSlip } from '@/core/library/queries';
import { formatAmount } from '@/core/slip/amounts';
import { createBlankContent, createDuplicateContent } from '@/core/slip/slipContent';
import type { AppNavigation, SlipRequest } from '@/navigation/routes';
import { useStores } from '@/providers/DataContext';
import { useMessages, useServices } from '@/providers/EnvironmentContext';

import { useSingleFlight } from './useSingleFlight';
import { useToast } from './useToast';
import { useWriteOutcome } from './useWriteOutcome';

/** Opens the Editor directly above the Library, replacing another Editor or the Pro screen. */
function openEditor(navigation: AppNavigation, slipNumber: number): void {
  const routes = [
    ...navigation
      .getState()
      .routes.filter(({ name }) => name === 'Library')
      .map(({ key, name, params }) => ({ key, name, params })),
    { name: 'Editor', params: { slipNumber } },
  ];
  navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/** Returns a function that creates a slip and opens it, or opens Pro at the free limit. */
export function useCreateSlip(): (request: SlipRequest) => Promise<void> {
  const navigation = useNavigation<AppNavigation>();
  const { library, settings } = useStores();
  const { getCurrentTime } = useServices();
  const messages = useMessages();
  const showToast = useToast();
  const reportWrite = useWriteOutcome();
  const runSingleFlight = useSingleFlight();

  async function createSlip(request: SlipRequest): Promise<void> {
    const { folderId, sourceNumber } = request;
    const content =
      sourceNumber === undefined
        ? createBlankContent(settings.state.getState(), getCurrentTime())
        : createDuplicateContent(getSlip(library.state.getState(), sourceNumber), getCurrentTime());
    const result = await library.createSlip(content, folderId);

    if (result.status === 'created') {
      openEditor(navigation, result.slipNumber);
      if (sourceNumber !== undefined)
        showToast({ tone: 'success', message: messages.library.duplicated(result.slipNumber) });
    } else if (result.status === 'freeLimit') {
      navigation.navigate('Pro', { blockedRequest: request });
    } else {
      showToast({ tone: 'error', message: messages.library.slipLimit(formatAmount(MAX_STORED_SLIP_COUNT)) });
    }
  }

  return async (request) => {
    // The second tap of a double tap can arrive after the write, during the transition to the Editor.
    if (navigation.isFocused()) await runSingleFlight(() => reportWrite(createSlip(request)));
  };
}
