import type { ReactElement } from 'react';

import { useServices } from '@/providers/EnvironmentContext';

import { Touchable, type TouchableProps } from './Touchable';

interface RadioOptionProps extends Omit<TouchableProps, 'onPress'> {
  isSelected: boolean;
  onSelect(): void;
}

/** The role, state and haptic that segments, chips and tiles share. */
export function RadioOption({ isSelected, onSelect, ...touchableProps }: RadioOptionProps): ReactElement {
  const { playHaptic } = useServices();

  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }

  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...touchableProps} />;
}
