import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGetOwnProfileQuery, useSetListingPauseMutation } from "../../api/helperProfile";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { SwitchRow } from "../../components/List";
import { PortraitFan } from "../../components/PortraitFan";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { useAppSelector, useMe } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useErrorToast } from "../common/useErrorToast";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { ExtrasSuggestion } from "./extras/ExtrasSuggestion";
import { ProfileChangeNotice } from "./ProfileChangeNotice";
import { ProfilePreview } from "./ProfilePreview";
import { UnsavedChangesNotice } from "./UnsavedChangesNotice";
import { VerificationAction } from "./VerificationAction";
import { VerificationSkeleton, VerificationStatus } from "./VerificationStatus";
import { WorkPermitNotice } from "./WorkPermitNotice";

/** The helper's Profile tab: an invitation, her verification status, or her listed profile. */
export function MyProfileScreen() {
  const { t } = useTranslation();
  const query = useGetOwnProfileQuery();
  const { helper } = useMe();
  useReadScreenNotifications("MyProfile");
  const account = query.data ?? helper;
  if (account?.verifyStatus === "approved") return <ListedProfile isPaused={account.isPaused} />;

  return (
    <Screen footer={query.data?.submission && <VerificationAction profile={query.data} />}>
      <Header
        title={t(account?.verifyStatus === "draft" ? "ownProfile.title" : "verification.title")}
      >
        {query.data?.verifyStatus === "pending" && <EditButton variant="neutral" />}
      </Header>
      <OfflineNotice />
      <UnsavedChangesNotice />
      <QueryView query={query} skeleton={<VerificationSkeleton />}>
        {(profile) =>
          profile.submission ? (
            <VerificationStatus
              profile={profile}
              submission={profile.submission}
              onRefresh={query.refetch}
            />
          ) : (
            <ProfileInvitation />
          )
        }
      </QueryView>
    </Screen>
  );
}

function EditButton({ variant }: { variant: "neutral" | "primary" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant={variant}
      icon="create-outline"
      label={t("editor.editTitle")}
      onPress={() => navigation.navigate("ProfileEditor")}
    />
  );
}

function ProfileInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useAppSelector((state) => state.profileDraft !== null);
  return (
    <StateView
      artwork={<PortraitFan set="welcome" />}
      title={t("ownProfile.startTitle")}
      message={t("ownProfile.startMessage")}
      action={{
        label: t(hasDraft ? "common.continue" : "editor.createTitle"),
        icon: "create-outline",
        onPress: () => navigation.navigate("ProfileEditor"),
      }}
    />
  );
}

function ListedProfile({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const extras = useGetOwnProfileQuery().data?.extras;
  const [setListingPause] = useSetListingPauseMutation();

  async function setListed(isListed: boolean) {
    const { error } = await setListingPause({ isPaused: !isListed });
    if (error) showErrorToast(error);
  }

  const listingSwitch = (
    <SwitchRow
      icon={isPaused ? "eye-off-outline" : "eye-outline"}
      label={t("ownProfile.listed")}
      description={t(isPaused ? "ownProfile.pausedHint" : "ownProfile.listedHint")}
      value={!isPaused}
      onChange={setListed}
    />
  );
  return (
    <Screen footer={listingSwitch}>
      <Header title={t("ownProfile.title")} subtitle={t("ownProfile.previewLabel")}>
        <EditButton variant="primary" />
      </Header>
      <OfflineNotice />
      <UnsavedChangesNotice />
      <ReviewNotice />
      <ProfilePreview>
        {extras && (
          <View style={styles.suggestion}>
            <ExtrasSuggestion extras={extras} />
          </View>
        )}
      </ProfilePreview>
    </Screen>
  );
}

/** A change under review takes precedence, since it may already contain the new permit. */
function ReviewNotice() {
  const profile = useGetOwnProfileQuery().data;
  if (!profile?.approvedValues) return null;
  if (profile.submission?.status !== "approved") {
    return <ProfileChangeNotice profile={profile} approvedValues={profile.approvedValues} />;
  }
  const expiresOn = profile.workPermitExpiresOn;
  return expiresOn !== null && <WorkPermitNotice expiresOn={expiresOn} />;
}

const styles = StyleSheet.create({
  suggestion: { width: "100%" },
});
