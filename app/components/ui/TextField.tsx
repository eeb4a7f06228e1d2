import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors } from '@/constants/colors';
import { fontScales, MIN_TOUCH_SIZE, spacing, typography, UI_FONT_FAMILY } from '@/constants/theme';
import { countCodePoints } from '@/core/text/codePoints';
import { useUncontrolledText } from '@/hooks/useUncontrolledText';
import { useFontScale, useMessages } from '@/providers/EnvironmentContext';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { fieldStyles } from './fieldStyles';
import { FocusedFieldContext } from './FormScrollView';

/** The counter appears when this few code points remain. */
const COUNTER_THRESHOLD = 10;

export type TextFieldHandle = Pick<TextInput, 'focus'>;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'defaultValue' | 'maxLength' | 'onBlur' | 'style'
> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  /** The text left of the input. Defaults to `label`. */
  prefix?: string;
  /** Must follow `onChangeText` in the same render. */
  value: string;
  lengthLimit?: number;
  errorMessage?: string;
  warningMessage?: string;
  /** Marks the field for an error whose message is shown elsewhere. */
  isInvalid?: boolean;
  isAmount?: boolean;
  /** A button at the right edge. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onChangeText(text: string): void;
  onBlur?(): void;
}

export function TextField({
  ref,
  label,
  prefix = label,
  value,
  lengthLimit = Infinity,
  errorMessage,
  warningMessage,
  isInvalid,
  isAmount,
  accessory,
  style,
  autoFocus,
  multiline,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { field } = useMessages();
  const input = useUncontrolledText(value);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const fontSize =
    typography[isAmount ? 'title' : 'body'].fontSize *
    useFontScale(isAmount ? fontScales.chrome : fontScales.max);
  const length = countCodePoints(value);
  const shownError = length > lengthLimit ? field.tooLong(lengthLimit) : errorMessage;

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  useEffect(() => {
    if (!input.isFocused) return undefined;
    setFocusedField(containerRef.current);
    return () => setFocusedField(null);
  }, [input.isFocused, setFocusedField]);

  function handleChangeText(text: string): void {
    input.setText(text);
    onChangeText(text);
  }

  function handleBlur(): void {
    input.setIsFocused(false);
    onBlur?.();
  }

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          fieldStyles.frame,
          input.isFocused && fieldStyles.focused,
          (isInvalid || shownError !== undefined) && fieldStyles.invalid,
        ]}
      >
        {prefix !== '' && (
          <AppText
            aria-hidden
            variant={isAmount ? 'body' : 'caption'}
            color="secondaryText"
            maxScale={fontScales.chrome}
            style={multiline && styles.multilinePrefix}
          >
            {prefix}
          </AppText>
        )}
        <TextInput
          key={input.mountCount}
          ref={inputRef}
          aria-label={label}
          defaultValue={input.initialText}
          autoFocus={autoFocus && input.mountCount === 0}
          multiline={multiline}
          submitBehavior={multiline ? 'newline' : 'submit'}
          allowFontScaling={false}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, { fontSize }, isAmount && styles.amount, multiline && styles.multiline]}
          onChangeText={handleChangeText}
          onFocus={() => input.setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {lengthLimit - length <= COUNTER_THRESHOLD && (input.isFocused || length > lengthLimit) && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'danger' : 'secondaryText'}
            maxScale={fontScales.chrome}
          >
            {length} / {lengthLimit}
          </AppText>
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Pressable>
      <FieldMessage errorMessage={shownError} warningMessage={warningMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: UI_FONT_FAMILY,
    color: colors.text,
  },
  amount: { textAlign: 'right', fontWeight: '600' },
  multiline: { minHeight: 68, paddingVertical: spacing.gap, textAlignVertical: 'top' },
  multilinePrefix: { alignSelf: 'flex-start', marginTop: 14 },
  accessory: { marginRight: -spacing.gap, marginLeft: -spacing.sm },
});
