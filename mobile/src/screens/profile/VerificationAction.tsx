import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { OwnProfile } from "../../api/helperProfile";
import { Button } from "../../components/Button";
import { STEP_BY_REJECTION_REASON } from "../../domain/helperProfile";

/** The next step for a pending or rejected `profile`, which stays below its status. */
export function VerificationAction({ profile }: { profile: OwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectionReason, submission } = profile;

  if (!rejectionReason) {
    return (
      <Button
        variant="tonal"
        icon="eye-outline"
        label={t("ownProfile.preview")}
        isDisabled={submission?.video.status !== "ready"}
        onPress={() => navigation.navigate("ProfilePreview")}
      />
    );
  }
  const hasFailedCheck = rejectionReason === "background_check_failed";
  const step = STEP_BY_REJECTION_REASON[rejectionReason];
  return (
    <>
      {hasFailedCheck && (
        <Button
          icon="chatbubble-outline"
          label={t("legal.contact")}
          onPress={() => navigation.navigate("Support")}
        />
      )}
      <Button
        variant={hasFailedCheck ? "ghost" : "primary"}
        icon="create-outline"
        label={t("verification.resubmit")}
        onPress={() => navigation.navigate("ProfileEditor", { step })}
      />
    </>
  );
}
