import {
  startTransition,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/styles';

import { useInputStyles } from './inputStyles';
import { MAX_FONT_SCALE } from './useTextSize';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
}

export function Input({
  ref,
  autoFocus,
  leading,
  trailing,
  invalid,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Inside an Overlay, `value` arrives one commit after the keystroke. Rendering the stale value
  // would move the cursor, so the typed text is shown until the owner has handled the change.
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => startTransition(() => setTypedText(null)), [typedText]);

  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  // Android reports no event when focus moves under an open keyboard, so a KeyboardAvoidingView
  // that mounts with this input would never add its padding. The keyboard has to close first.
  const [isFocusDeferred] = useState(() => autoFocus === true && Keyboard.isVisible());
  useEffect(() => {
    if (!isFocusDeferred) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      inputRef.current?.focus();
    });
    return () => subscription.remove();
  }, [isFocusDeferred]);

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, invalid && styles.invalidFrame]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDeferred}
        value={value === undefined ? undefined : (typedText ?? value)}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}
