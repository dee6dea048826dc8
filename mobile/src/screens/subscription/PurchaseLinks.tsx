import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, touchTargets } from "../../theme/spacing";
import { useOpenLegalPage } from "../common/useOpenLegalPage";

/** The links that the app stores require on a screen that sells a subscription. */
export function PurchaseLinks({ onRestore }: { onRestore?: () => unknown }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.links}>
      {onRestore && <Link label={t("subscription.restore")} onPress={onRestore} />}
      <Link label={t("subscription.terms")} onPress={() => openLegalPage("terms")} />
      <Link label={t("subscription.privacy")} onPress={() => openLegalPage("privacy")} />
    </View>
  );
}

function Link({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.sm,
  },
});
