import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Header } from "../../components/Header";
import { Screen, ScrollBody } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { AppLogo } from "../common/AppLogo";
import { LegalLinks } from "../common/LegalLinks";
import { OfflineNotice } from "../common/OfflineNotice";
import { SupportLink } from "../common/SupportLink";
import { AccountSection } from "./AccountSection";
import { DisplaySection } from "./DisplaySection";
import { NotificationSection } from "./NotificationSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <Screen>
      <Header title={t("more.Settings")} onBack={navigation.goBack} />
      <OfflineNotice />
      <ScrollBody>
        <DisplaySection />
        {role !== "admin" && <NotificationSection />}
        <AccountSection />
        <SupportLink />
        <LegalLinks title={t("settings.about")} pageNames={["terms", "privacy", "contact"]} />
        <Row style={styles.version}>
          <AppLogo size={20} />
          <Text variant="footnote" color="textMuted">
            {t("common.appName")} {Constants.expoConfig?.version}
          </Text>
        </Row>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { justifyContent: "center", paddingVertical: spacing.sm },
});
