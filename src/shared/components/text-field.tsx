import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useActiveTheme } from '@/shared/design/theme';
import { corners, sizes, spacing, typography } from '@/shared/design/tokens';

import { AppText } from './app-text';
import { FieldLabel, type FieldLabelProps } from './field-label';
import { FieldMessage } from './field-message';
import { IsInsideSheetContext } from './sheet-provider';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's wrapper; the value is the native TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export type TextFieldProps = InputProps &
  FieldLabelProps & {
    prefix?: string;
    trailing?: ReactNode;
    hint?: string;
    error?: string;
  };

export function TextField({
  label,
  isOptional,
  counter,
  prefix,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useActiveTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <FieldLabel label={label} isOptional={isOptional} counter={counter} />
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {!!prefix && (
          <AppText aria-hidden color="textSecondary" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !!prefix && styles.prefixedInput,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const INPUT_PADDING = 14;

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    ...corners.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.background },
  invalidBox: { borderColor: colors.error, backgroundColor: colors.background },
  prefix: { paddingLeft: INPUT_PADDING },
  // No lineHeight: iOS draws a single-line input off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prefixedInput: { paddingLeft: 2 },
  multilineInput: {
    minHeight: 92,
    maxHeight: 200,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { minWidth: sizes.control, alignItems: 'center' },
}));
