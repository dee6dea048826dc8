import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { LogEntryKind } from "../../domain/dayLogs";
import { spacing, touchTargets } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { LOG_STYLES } from "./logStyles";

const COMPACT_TILE_SIZE = 34;

interface Props {
  kinds: LogEntryKind[];
  /** Relabels the nap key, which then ends the nap. */
  isNapRunning: boolean;
  onPress: (kind: LogEntryKind) => void;
}

export function LogKeypad({ kinds, isNapRunning, onPress }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Row isWrapping style={styles.keypad}>
      {kinds.map((kind) => {
        const isWakeKey = kind === "nap" && isNapRunning;
        const { icon, tone } = LOG_STYLES[kind];
        const label = isWakeKey ? t("log.wokeUp") : t(`log.kinds.${kind}`);
        return (
          <Touchable
            key={kind}
            aria-label={t("log.record", { kind: label })}
            style={[styles.key, isCompact && styles.compactKey]}
            onPress={() => onPress(kind)}
          >
            <IconTile
              icon={isWakeKey ? "sunny" : icon}
              tone={tone}
              size={isCompact ? COMPACT_TILE_SIZE : touchTargets.min}
            />
            <Text variant="footnote" align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: "flex-start", gap: 0, marginVertical: -spacing.xs },
  key: { width: "25%", alignItems: "center", gap: spacing.xs / 2, paddingVertical: spacing.xs },
  compactKey: { gap: 0, paddingVertical: spacing.xs / 2 },
});
