import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Field, type FieldProps } from "../../components/Field";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { CODE_LENGTH, normalizeCode } from "../../domain/account";
import { radii } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props extends FieldProps {
  value: string;
  onChange: (code: string) => void;
}

/** One invisible input over six boxes, so that paste, autofill and screen readers work. */
export function CodeField({ value, onChange, ...fieldProps }: Props) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function getBorderColor(index: number) {
    if (fieldProps.error) return colors.danger;
    return index === activeIndex ? colors.primary : colors.border;
  }

  /** Typing or pasting after a rejected code starts a new one. */
  function changeText(text: string) {
    const isAppended = text.length > CODE_LENGTH && text.startsWith(value);
    onChange(normalizeCode(fieldProps.error && isAppended ? text.slice(value.length) : text));
  }

  return (
    <Field {...fieldProps}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="h1" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? "dark" : "light"}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
