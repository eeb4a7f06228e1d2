import { useState } from 'react';

import type { TextFieldHandle } from '@/components/ui/TextField';

export interface FieldFocus {
  /** Returns the `ref` that makes an input focusable by `fieldId`. */
  registerField(fieldId: string): (input: TextFieldHandle | null) => void;
  focusField(fieldId: string): void;
}

function createFieldFocus(): FieldFocus {
  const inputs = new Map<string, TextFieldHandle | null>();
  return {
    registerField: (fieldId) => (input) => void inputs.set(fieldId, input),
    focusField: (fieldId) => inputs.get(fieldId)?.focus(),
  };
}

export function useFieldFocus(): FieldFocus {
  const [fieldFocus] = useState(createFieldFocus);
  return fieldFocus;
}
