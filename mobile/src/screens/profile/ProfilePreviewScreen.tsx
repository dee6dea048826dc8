import { useTranslation } from "react-i18next";

import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { ProfilePreview } from "./ProfilePreview";

export function ProfilePreviewScreen({ navigation }: ScreenProps<"ProfilePreview">) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header
        title={t("ownProfile.preview")}
        subtitle={t("ownProfile.previewHint")}
        onBack={navigation.goBack}
      />
      <OfflineNotice />
      <ProfilePreview />
    </Screen>
  );
}
