import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { CountBadge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { HireSwitcher } from "../hires/HireSwitcher";
import { useOpenHireChat } from "../hires/useOpenHireChat";
import { useOpenTaskCounts } from "./useOpenTaskCounts";

interface Props {
  hire: Hire;
  hires: Hire[];
  today: string;
  subtitle: string;
  onSelectHire: (hireId: string) => void;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The avatar opens the terms. So does the name, unless there are other hires to switch to. */
export function HireHeader({ hire, hires, today, subtitle, onSelectHire, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const openChat = useOpenHireChat(hire);
  const [isSwitching, setIsSwitching] = useState(false);
  const name = getUserName(t, hire.otherUser);
  const canSwitch = hires.length > 1;
  const openTaskCounts = useOpenTaskCounts(today);
  const otherOpenTaskCount = [...openTaskCounts]
    .filter(([hireId]) => hireId !== hire.id)
    .reduce((total, [, count]) => total + count, 0);
  const switchLabel =
    otherOpenTaskCount > 0
      ? `${t("hires.switch")}, ${t("tasks.openToday", { total: otherOpenTaskCount })}`
      : t("hires.switch");
  const openTerms = () => navigation.navigate("Hire", { hireId: hire.id });

  return (
    <Row style={[styles.header, isCompact && styles.compact]}>
      <Touchable aria-label={t("hires.openDetails", { name })} onPress={openTerms}>
        <Avatar user={hire.otherUser} size={touchTargets.min} />
      </Touchable>
      <Touchable
        aria-label={canSwitch ? switchLabel : undefined}
        style={styles.identity}
        onPress={canSwitch ? () => setIsSwitching(true) : openTerms}
      >
        <Row gap="xs">
          <Text
            role="heading"
            variant={isCompact ? "h3" : "h2"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {name}
          </Text>
          <Icon name={canSwitch ? "chevron-down" : "chevron-forward"} size={18} />
          <CountBadge count={otherOpenTaskCount} />
        </Row>
        <Text
          variant={isCompact ? "footnote" : "caption"}
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {subtitle}
        </Text>
      </Touchable>
      {openChat && (
        <IconButton icon="chatbubble-outline" label={t("common.message")} onPress={openChat} />
      )}
      {children}
      <HireSwitcher
        isVisible={isSwitching}
        hires={hires}
        selectedHire={hire}
        openTaskCounts={openTaskCounts}
        onSelect={onSelectHire}
        onOpenTerms={openTerms}
        onClose={() => setIsSwitching(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compact: { paddingVertical: spacing.xs },
  identity: {
    flex: 1,
    justifyContent: "center",
    minHeight: touchTargets.min,
    paddingLeft: spacing.xs,
  },
});
