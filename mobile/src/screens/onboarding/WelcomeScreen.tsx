import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { SignUp } from "../../api/auth";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { PortraitFan } from "../../components/PortraitFan";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";
import { radii, shadows, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { RoleChoice } from "./RoleChoice";
import { WelcomeHeader } from "./WelcomeHeader";

const COMPACT_WIDTH = 350;
const MIN_ARTWORK_HEIGHT = 110;
const MAX_ARTWORK_HEIGHT = 225;
// The height of the content besides the artwork, including the safe areas.
const CONTENT_HEIGHT = 630;

export function WelcomeScreen({
  navigation,
  footer,
}: SignedOutScreenProps<"Welcome"> & { footer?: ReactNode }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  const [role, setRole] = useState<SignUp["role"]>("family");
  const { width } = useWindowDimensions();
  // Burmese words are long and its lines are twice as high as the font size.
  const titleVariant = i18n.language === "my" || width < COMPACT_WIDTH ? "h2" : "display";

  return (
    <Screen>
      <LinearGradient colors={[colors.primaryMuted, colors.background]} style={styles.gradient} />
      <WelcomeHeader />
      <ScrollBody>
        {signOutReason === "expired" && (
          <Notice
            icon="time-outline"
            message={t("welcome.expired")}
            action={{
              label: t("signIn.title"),
              onPress: () => navigation.navigate("Email", {}),
            }}
          />
        )}
        {signOutReason === "deleted" && (
          <Notice tone="success" icon="checkmark-circle-outline" message={t("welcome.deleted")} />
        )}
        <Column gap="lg" style={styles.introduction}>
          <WelcomeArtwork />
          <Column gap="sm">
            <Text role="heading" variant={titleVariant} align="center" maxFontSizeMultiplier={1.3}>
              {t("welcome.title")}
            </Text>
            <Text color="textMuted" align="center">
              {t("welcome.message")}
            </Text>
          </Column>
        </Column>
        <RoleChoice value={role} onChange={setRole} />
        <Column>
          <Button
            size="large"
            label={t("common.continue")}
            onPress={() => navigation.navigate("ChatLanguage", { role })}
          />
          <Button
            variant="ghost"
            label={t("welcome.haveAccount")}
            onPress={() => navigation.navigate("Email", {})}
          />
          {footer}
        </Column>
      </ScrollBody>
    </Screen>
  );
}

function WelcomeArtwork() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const availableHeight = Math.min(height - CONTENT_HEIGHT, width / 1.85, MAX_ARTWORK_HEIGHT);
  return (
    <Column>
      <PortraitFan set="welcome" height={Math.max(availableHeight, MIN_ARTWORK_HEIGHT)} />
      <Row style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Icon name="shield-checkmark" size={18} color="success" />
        <Text variant="captionStrong">{t("welcome.reviewed")}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: "50%" },
  introduction: { flexGrow: 1, justifyContent: "center" },
  badge: {
    alignSelf: "center",
    maxWidth: "100%",
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.raised,
  },
});
