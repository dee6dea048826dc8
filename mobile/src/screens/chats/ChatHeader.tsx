import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { UserSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Icon, type IconName } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { detectScript } from "../../domain/scripts";
import { getUserName } from "../../i18n/labels";
import { contentColumn, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

// The back button, the avatar and a short name need this width.
const MIN_IDENTITY_WIDTH = 210;
const CHARACTER_WIDTHS = { latin: 6, thai: 6, lao: 6, burmese: 7, cjk: 11 };

export interface HeaderAction {
  icon: IconName;
  label: string;
  isMuted?: boolean;
  onPress: () => unknown;
}

interface Props {
  /** Undefined while the chat loads. */
  peer?: UserSummary;
  actions?: HeaderAction[];
  onPressPeer?: () => void;
}

function estimateActionWidth({ label }: HeaderAction, fontScale: number): number {
  const labelWidth = label.length * CHARACTER_WIDTHS[detectScript(label)] * fontScale;
  return Math.max(touchTargets.min, labelWidth + spacing.sm);
}

export function ChatHeader({ peer, actions = [], onPressPeer }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const actionsWidth = actions.reduce(
    (sum, action) => sum + estimateActionWidth(action, fontScale),
    0,
  );
  const hasLabels = width - actionsWidth >= MIN_IDENTITY_WIDTH;

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Row style={styles.content}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
        {peer && <PeerButton peer={peer} onPress={onPressPeer} />}
        {actions.map(({ icon, label, isMuted, onPress }) => (
          <Touchable key={icon} aria-label={label} onPress={() => onPress()} style={styles.action}>
            <Icon name={icon} color={isMuted ? "textMuted" : "primary"} />
            {hasLabels && (
              <Text variant="tabLabel" color={isMuted ? "textMuted" : "primary"}>
                {label}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

function PeerButton({ peer, onPress }: { peer: UserSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const name = getUserName(t, peer);
  return (
    <Touchable aria-label={t("chat.options", { name })} onPress={onPress} style={styles.peer}>
      <Avatar user={peer} size={40} />
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          {peer.isVerified && <Icon name="shield-checkmark" size={15} color="success" />}
        </Row>
        {!peer.isDeleted && (
          <Row style={styles.subtitle}>
            <Text
              variant="footnote"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {t("chat.writesIn", { language: t(`languages.${peer.chatLang}`) })}
            </Text>
            <Icon name="chevron-down" size={12} color="textMuted" />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  content: { ...contentColumn, gap: 0, minHeight: 64, paddingRight: spacing.sm },
  peer: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTargets.min,
  },
  subtitle: { gap: 2 },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: touchTargets.min,
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.xs,
  },
});
