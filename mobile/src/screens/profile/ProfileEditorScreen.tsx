import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useGetOwnProfileQuery } from "../../api/helperProfile";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { radii, touchTargets } from "../../theme/spacing";
import { ErrorView } from "../common/QueryView";
import { ProfileEditor } from "./editor/ProfileEditor";

export function ProfileEditorScreen({ navigation, route }: ScreenProps<"ProfileEditor">) {
  const { t } = useTranslation();
  const query = useGetOwnProfileQuery();
  const isNew = useMe().helper?.verifyStatus === "draft";

  if (query.data) {
    return <ProfileEditor profile={query.data} initialStep={route.params?.step} />;
  }
  const error = toApiError(query.error);
  return (
    <Screen>
      <Header
        title={t(isNew ? "editor.createTitle" : "editor.editTitle")}
        onBack={navigation.goBack}
      />
      {error ? <ErrorView error={error} onRetry={query.refetch} /> : <EditorSkeleton />}
    </Screen>
  );
}

function EditorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={4} />
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={touchTargets.regular} radius={radii.md} />
    </Skeleton>
  );
}
