import { useState } from 'react';

interface UncontrolledText {
  /** The input's `key`. */
  mountCount: number;
  /** The input's `defaultValue`. */
  initialText: string;
  isFocused: boolean;
  setText(text: string): void;
  setIsFocused(isFocused: boolean): void;
}

/**
 * Tracks an uncontrolled native input. React Native ends Japanese IME composition when it writes `value` or
 * applies `maxLength` (react-native#56463), so typed text is never written back. A `value` that the user did not
 * type, such as a picked name, remounts the input.
 */
export function useUncontrolledText(value: string): UncontrolledText {
  const [input, setInput] = useState({ mountCount: 0, initialText: value, text: value, isFocused: false });
  if (value !== input.text) {
    setInput({ mountCount: input.mountCount + 1, initialText: value, text: value, isFocused: false });
  }
  return {
    ...input,
    setText: (text) => setInput((current) => ({ ...current, text })),
    setIsFocused: (isFocused) => setInput((current) => ({ ...current, isFocused })),
  };
}
