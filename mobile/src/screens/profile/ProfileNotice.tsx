import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../components/Notice";
import { contentColumn, spacing } from "../../theme/spacing";

/** A notice between the Profile tab's header and its content. */
export function ProfileNotice(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.container}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
