import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { ProHeader } from '@/components/pro/ProHeader';
import { ProOffer } from '@/components/pro/ProOffer';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { StatusView } from '@/components/ui/StatusView';
import { useCreateSlip } from '@/hooks/useCreateSlip';
import { useUsage } from '@/hooks/useUsage';
import { describeEntitlement } from '@/locales/descriptions';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

export function ProScreen({ navigation, route }: ScreenProps<'Pro'>): ReactElement {
  const { blockedRequest } = route.params;
  const messages = useMessages();
  const usage = useUsage();
  const isPro = usage.proStatus === 'pro';
  const createSlip = useEffectEvent(useCreateSlip());

  useEffect(() => {
    if (isPro && blockedRequest) void createSlip(blockedRequest);
  }, [isPro, blockedRequest]);

  return (
    <Screen>
      <ProHeader usage={usage} onClose={navigation.goBack} />
      {isPro ? (
        <ScreenBody>
          <StatusView
            illustration={<Badge icon="checkmark" tone="accent" size={88} />}
            title={messages.pro.activeTitle}
            message={describeEntitlement(usage.entitlement, messages)}
          >
            <Button label={messages.common.done} variant="outline" onPress={() => navigation.goBack()} />
          </StatusView>
        </ScreenBody>
      ) : (
        <ProOffer usage={usage} />
      )}
    </Screen>
  );
}
