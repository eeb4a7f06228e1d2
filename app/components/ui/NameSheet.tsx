import { type ReactElement, useEffect, useRef, useState } from 'react';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { validateName } from '@/core/library/names';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useMessages } from '@/providers/EnvironmentContext';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldHandle } from './TextField';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  lengthLimit: number;
  reservedNames?: readonly string[];
  /** Resolves to whether the name was saved. The sheet stays open, with its text, when it was not. */
  onSubmit(name: string): Promise<boolean>;
  onClose(): void;
}

export function NameSheet({
  title,
  fieldLabel,
  submitLabel,
  initialName = '',
  lengthLimit,
  reservedNames,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const { field } = useMessages();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const runSingleFlight = useSingleFlight();
  const fieldRef = useRef<TextFieldHandle>(null);

  // The field is off screen until the sheet has slid in.
  useEffect(() => {
    const timer = setTimeout(() => fieldRef.current?.focus(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleChangeText(text: string): void {
    setName(text);
    setErrorMessage(undefined);
  }

  async function submitName(): Promise<void> {
    const error = validateName(name, lengthLimit, reservedNames);
    if (error) setErrorMessage(error === 'tooLong' ? field.tooLong(lengthLimit) : field.nameErrors[error]);
    else if (await onSubmit(name.trim())) onClose();
  }

  const handleSubmit = (): Promise<void> => runSingleFlight(submitName);

  return (
    <Sheet title={title} footer={<Button label={submitLabel} onPress={handleSubmit} />} onClose={onClose}>
      <TextField
        ref={fieldRef}
        label={fieldLabel}
        value={name}
        lengthLimit={lengthLimit}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}
