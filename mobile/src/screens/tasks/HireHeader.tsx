import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { HireSwitcher } from "../hires/HireSwitcher";
import { useOpenHireChat } from "../hires/useOpenHireChat";

interface Props {
  hire: Hire;
  hires: Hire[];
  subtitle: string;
  onSelectHire: (hireId: string) => void;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The other user's name opens the list of hires, or the terms if there is only one hire. */
export function HireHeader({ hire, hires, subtitle, onSelectHire, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChat = useOpenHireChat(hire);
  const [isSwitching, setIsSwitching] = useState(false);
  const name = getUserName(t, hire.otherUser);
  const canSwitch = hires.length > 1;

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={canSwitch ? t("hires.switch") : undefined}
        style={styles.identity}
        onPress={() =>
          canSwitch ? setIsSwitching(true) : navigation.navigate("Hire", { hireId: hire.id })
        }
      >
        <Avatar user={hire.otherUser} size={touchTargets.min} />
        <Column isFlexible>
          <Row gap="xs">
            <Text role="heading" variant="h2" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
            {canSwitch && <Icon name="chevron-down" size={18} />}
          </Row>
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {openChat && (
        <IconButton icon="chatbubble-outline" label={t("common.message")} onPress={openChat} />
      )}
      {children}
      <HireSwitcher
        isVisible={isSwitching}
        hires={hires}
        selectedHireId={hire.id}
        onSelect={onSelectHire}
        onClose={() => setIsSwitching(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  identity: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
});
