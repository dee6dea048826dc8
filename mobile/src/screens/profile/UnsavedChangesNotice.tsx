import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetOwnProfileQuery } from "../../api/helperProfile";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";

/** Shown while the editor's draft holds changes to the current submission. */
export function UnsavedChangesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submission = useGetOwnProfileQuery().data?.submission;
  const draft = useAppSelector((state) => state.profileDraft);
  if (!draft || draft.submissionNumber !== submission?.submissionNumber) return null;
  return (
    <View style={styles.container}>
      <Notice
        icon="create-outline"
        message={t("ownProfile.unsavedChanges")}
        action={{
          label: t("common.continue"),
          onPress: () => navigation.navigate("ProfileEditor"),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
