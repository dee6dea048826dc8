import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../i18n/labels";
import { radii, spacing, touchTargets } from "../theme/spacing";
import { type Tone, useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An inline banner. One with the danger tone is announced by screen readers. */
export function Notice({
  tone = "warning",
  icon = "alert-circle-outline",
  title,
  message,
  action,
  children,
}: Props) {
  const { solid, muted } = useTheme().tints[tone];
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: muted }]}
    >
      <Icon name={icon} size={20} tint={solid} />
      <Row isFlexible isWrapping style={styles.content}>
        <Column style={styles.message}>
          {title !== undefined && (
            <Text variant="captionStrong" style={{ color: solid }}>
              {title}
            </Text>
          )}
          <Text variant="caption" style={{ color: solid }}>
            {message}
          </Text>
          {children}
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text
              variant="captionStrong"
              align="center"
              style={{ color: solid, textDecorationLine: "underline" }}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

/** Shows the error of a failed request, or renders nothing while `error` is undefined. */
export function ErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error === undefined ? null : <Notice tone="danger" message={getErrorMessage(t, error)} />;
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", padding: spacing.md, borderRadius: radii.md },
  content: { rowGap: spacing.md },
  // An action that is wider than the remaining space moves below the message.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: "60%" },
  action: {
    justifyContent: "center",
    maxWidth: "100%",
    minWidth: touchTargets.min,
    minHeight: touchTargets.min,
    marginVertical: -spacing.md,
  },
});
