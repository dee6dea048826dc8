import { type Ref, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { detectScript } from "../domain/scripts";
import { spacing } from "../theme/spacing";
import { getTextStyle } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { Field, FieldBox, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input without a box, in the font of its text's script. */
export function BareTextInput({ style, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...fontStyle } = getTextStyle(
    "body",
    detectScript(props.value || props.placeholder || ""),
  );
  return (
    <TextInput
      placeholderTextColor={colors.textFaint}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...props}
      // iOS misplaces the text of a single-line input that has a line height.
      style={[
        styles.input,
        fontStyle,
        props.multiline && { lineHeight },
        { color: colors.text },
        style,
      ]}
    />
  );
}

interface Props extends FieldProps, InputProps {
  icon?: IconName;
  prefix?: string;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  onBlur,
  style,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        {prefix !== undefined && <Text color="textMuted">{prefix}</Text>}
        <BareTextInput
          aria-label={label}
          {...inputProps}
          style={[inputProps.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </FieldBox>
    </Field>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form, which focuses the first invalid one on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
