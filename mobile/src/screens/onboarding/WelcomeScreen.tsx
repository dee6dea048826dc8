import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { SignUp } from "../../api/auth";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { FlexiblePortraitFan } from "../../components/PortraitFan";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";
import { radii, shadows, spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useTheme } from "../../theme/useTheme";
import { RoleChoice } from "./RoleChoice";
import { WelcomeHeader } from "./WelcomeHeader";

const MIN_DISPLAY_TITLE_WIDTH = 350;
const MAX_ARTWORK_HEIGHT = 210;

export function WelcomeScreen({
  navigation,
  footer,
}: SignedOutScreenProps<"Welcome"> & { footer?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  const [role, setRole] = useState<SignUp["role"]>("family");
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const titleVariant = isCompact || width < MIN_DISPLAY_TITLE_WIDTH ? "h2" : "display";
  const hasNotice = signOutReason === "expired" || signOutReason === "deleted";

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
        <Column style={styles.introduction}>
          {!(isCompact && hasNotice) && <WelcomeArtwork />}
          <Column gap={isCompact ? undefined : "sm"} style={!isCompact && styles.headline}>
            <Text role="heading" variant={titleVariant} align="center" maxFontSizeMultiplier={1.3}>
              {t("welcome.title")}
            </Text>
            <Text variant={isCompact ? "caption" : "body"} color="textMuted" align="center">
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
  return (
    <>
      <FlexiblePortraitFan set="welcome" maxHeight={MAX_ARTWORK_HEIGHT} />
      <Row style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Icon name="shield-checkmark" size={18} color="success" />
        <Text variant="captionStrong">{t("welcome.reviewed")}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: "50%" },
  introduction: { flexGrow: 1, justifyContent: "center" },
  headline: { marginTop: spacing.md },
  badge: {
    alignSelf: "center",
    maxWidth: "100%",
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    minHeight: 34,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.raised,
  },
});
