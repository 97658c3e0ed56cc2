import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { use, useId, useRef } from 'react';
import { TextInput, type TextInputProps, type View } from 'react-native';
import { Labelled } from './Card';
import { OutOfReach } from './Inert';
import { Revealer } from './reveal';
import { ErrorText, Text } from './Text';
import { TextScaleLimit } from './textScale';
import { radius, space, themed, TOUCH, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function Field({ label, hint, error, style, ...props }: Props) {
  const styles = useFieldStyles();
  const colors = useColors();
  const noteId = useId();
  const revealer = use(Revealer);
  const whole = useRef<View>(null);
  // The sheet's own input keeps it above the keyboard, but throws on blur in a browser.
  const Input = useBottomSheetInternal(true) && process.env.EXPO_OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Labelled ref={whole} label={label}>
      <Input
        {...props}
        {...(use(OutOfReach) && { editable: false })}
        onFocus={(event) => {
          revealer?.keep(whole.current);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          revealer?.keep(null);
          props.onBlur?.(event);
        }}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error || hint}
        maxFontSizeMultiplier={use(TextScaleLimit)}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline, error ? styles.invalid : null, style]}
      />
      {error ? (
        <ErrorText id={noteId}>{error}</ErrorText>
      ) : hint ? (
        <Text id={noteId} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Labelled>
  );
}

export const useFieldStyles = themed((colors) => ({
  input: {
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radius.s,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
