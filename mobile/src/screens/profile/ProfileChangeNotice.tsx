import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type OwnProfile, useSubmitProfileMutation } from "../../api/helperProfile";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { STEP_BY_REJECTION_REASON } from "../../domain/helperProfile";
import { ProfileNotice } from "./ProfileNotice";
import { RejectionNotice } from "./RejectionNotice";

interface Props {
  profile: OwnProfile;
  approvedValues: Schemas["ProfileValues"];
}

/** The state of an approved helper's pending or rejected change, which she can edit or withdraw. */
export function ProfileChangeNotice({ profile, approvedValues }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [submitProfile, { error }] = useSubmitProfileMutation();
  const { rejectionReason, version } = profile;
  const title = t(rejectionReason ? "revision.rejectedTitle" : "revision.pendingTitle");

  function openEditor() {
    setIsOpen(false);
    const step = rejectionReason ? STEP_BY_REJECTION_REASON[rejectionReason] : "summary";
    navigation.navigate("ProfileEditor", { step });
  }

  const withdrawChanges = () =>
    submitProfile({ ...approvedValues, version, bgConsent: true, isReviewConfirmed: false });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="create-outline"
        label={t(rejectionReason ? "verification.resubmit" : "editor.editTitle")}
        onPress={openEditor}
      />
      <Button variant="secondary" label={t("revision.withdraw")} onPress={withdrawChanges} />
    </>
  );
  return (
    <>
      <ProfileNotice
        tone={rejectionReason ? "danger" : "warning"}
        icon={rejectionReason ? "alert-circle-outline" : "time-outline"}
        message={title}
        action={{ label: t("revision.details"), onPress: () => setIsOpen(true) }}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)} footer={footer}>
        <RejectionNotice profile={profile} isReasonShown />
        <Text color="textMuted">{t("revision.message")}</Text>
      </Sheet>
    </>
  );
}
