import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useGetOwnProfileQuery } from "../../api/helperProfile";
import { useAppSelector } from "../../store/hooks";
import { isDraftUsable } from "../../store/profileDraftSlice";
import { ProfileNotice } from "./ProfileNotice";

/** The notice shows while the editor's draft holds changes to a submitted profile. */
export function UnsavedChangesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submission = useGetOwnProfileQuery().data?.submission;
  const draft = useAppSelector((state) => state.profileDraft);
  if (!submission || !isDraftUsable(draft, submission.submissionNumber)) return null;
  return (
    <ProfileNotice
      icon="create-outline"
      message={t("ownProfile.unsavedChanges")}
      action={{ label: t("common.continue"), onPress: () => navigation.navigate("ProfileEditor") }}
    />
  );
}
