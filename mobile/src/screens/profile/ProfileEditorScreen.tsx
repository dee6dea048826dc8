import { useTranslation } from "react-i18next";

import { useGetOwnProfileQuery } from "../../api/helperProfile";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { FIELD_STEPS } from "../../domain/helperProfile";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { radii, touchTargets } from "../../theme/spacing";
import { QueryView } from "../common/QueryView";
import { ProfileEditor } from "./editor/ProfileEditor";

export function ProfileEditorScreen({ navigation, route }: ScreenProps<"ProfileEditor">) {
  const { t } = useTranslation();
  const query = useGetOwnProfileQuery();
  const isNew = useMe().helper?.verifyStatus === "draft";

  if (query.data) {
    const initialStep = FIELD_STEPS.find((step) => step === route.params?.step);
    return <ProfileEditor profile={query.data} initialStep={initialStep} />;
  }
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={4} />
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={touchTargets.regular} radius={radii.md} />
    </Skeleton>
  );
  return (
    <Screen>
      <Header
        title={t(isNew ? "editor.createTitle" : "editor.editTitle")}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
