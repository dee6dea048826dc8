import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";

/** The reason that an admin chose. It renders nothing if there is none. */
export function SuspensionReasonNotice() {
  const { t } = useTranslation();
  const reason = useAppSelector((state) => state.session.suspensionReason);
  if (!reason) return null;
  const reasonText = t(reason === "other" ? "suspended.otherReason" : `safety.reasons.${reason}`);
  return (
    <View style={styles.container}>
      <Notice message={t("suspended.reason", { reason: reasonText })} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg },
});
