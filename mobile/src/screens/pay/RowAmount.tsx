import { StyleSheet } from "react-native";

import { Text } from "../../components/Text";

/** The amount at the end of a row. It does not shrink, so its sign stays on its line. */
export function RowAmount({ children }: { children: string }) {
  return (
    <Text variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.amount}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
