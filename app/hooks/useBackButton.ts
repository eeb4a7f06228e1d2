import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/EnvironmentContext';

/** Routes Android's Back to `onBack` while the screen is focused. */
export function useBackButton(onBack: () => void, isEnabled: boolean = true): void {
  const { interceptBackButton } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isActive ? interceptBackButton(() => handleBack()) : undefined),
    [isActive, interceptBackButton],
  );
}
