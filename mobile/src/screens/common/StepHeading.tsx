import { StyleSheet } from "react-native";

import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";

/** The question of one step in sign-up or the profile editor. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompact();
  return (
    <Column style={!isCompact && styles.spacious}>
      <Text role="heading" variant={isCompact ? "h2" : "h1"} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ spacious: { gap: spacing.sm, marginVertical: spacing.sm } });
