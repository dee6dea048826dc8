import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useAdapters } from "../adapters";
import { contentColumn, spacing } from "../theme/spacing";
import { useIsCompact } from "../theme/useIsCompact";
import type { Tone } from "../theme/useTheme";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Text } from "./Text";

interface Props {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  artwork?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
  /** The children render below the action. */
  children?: ReactNode;
}

/** Fills a screen that has no content: empty, failed, offline, paywalled or denied. */
export function StateView({ icon, tone, artwork, title, message, action, children }: Props) {
  const isCompact = useIsCompact();
  return (
    <ScrollView contentContainerStyle={[styles.container, isCompact && styles.compact]}>
      <Column gap="sm" style={styles.summary}>
        {artwork ??
          (icon && <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 80} isRound />)}
        <Text role="heading" variant={isCompact ? "h3" : "h2"} align="center" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button size="large" {...action} />}
      {children}
    </ScrollView>
  );
}

/** Explains a denied permission and links to the phone's settings. */
export function PermissionDeniedView(
  props: Pick<Props, "icon" | "title" | "message" | "children">,
) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  return (
    <StateView
      {...props}
      tone="warning"
      action={{
        label: t("common.openSettings"),
        icon: "settings-outline",
        onPress: openSystemSettings,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
  compact: { padding: spacing.lg },
  summary: { alignItems: "center", marginBottom: spacing.md },
  title: { marginTop: spacing.md },
});
