import { useState } from "react";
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
import { useErrorToast } from "../common/useErrorToast";
import { ProfileEditor } from "./editor/ProfileEditor";

export function ProfileEditorScreen({ navigation, route }: ScreenProps<"ProfileEditor">) {
  const { t } = useTranslation();
  const query = useGetOwnProfileQuery();
  const isNew = useMe().helper?.verifyStatus === "draft";
  const showErrorToast = useErrorToast();
  const [reloadCount, setReloadCount] = useState(0);

  /** Mounts the editor again, which merges the draft into the latest profile. */
  async function reloadEditor() {
    const result = await query.refetch();
    if (result.error) showErrorToast(result.error);
    else setReloadCount(reloadCount + 1);
  }

  if (query.data) {
    const wasStale = reloadCount > 0;
    return (
      <ProfileEditor
        key={reloadCount}
        profile={query.data}
        initialStep={wasStale ? "summary" : route.params?.step}
        wasStale={wasStale}
        onStale={reloadEditor}
      />
    );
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
