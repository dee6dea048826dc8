import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { radii, touchTargets } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { isPermanentError, QueryView } from "../common/QueryView";
import { HireTasks } from "./HireTasks";
import { TaskRowsSkeleton } from "./TaskRow";

export function TasksScreen({ navigation, route }: ScreenProps<"Tasks">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const query = useGetHiresQuery();
  const hires = query.currentData?.items ?? [];
  const hire = hires.find(({ id }) => id === route.params?.hireId) ?? hires[0];

  if (hire && !isPermanentError(query.error)) {
    return (
      <Screen>
        <HireTasks
          key={hire.id}
          hire={hire}
          hires={hires}
          onSelectHire={(hireId) => navigation.setParams({ hireId })}
          onRefresh={query.refetch}
        />
      </Screen>
    );
  }

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonBlock height={touchTargets.min} radius={radii.lg} />
      <TaskRowsSkeleton />
    </Skeleton>
  );
  const emptyState = (
    <StateView
      icon="checkmark-done"
      title={t("tasks.empty.noHire")}
      message={t(role === "family" ? "tasks.empty.noHireFamily" : "tasks.empty.noHireHelper")}
      action={{
        label: t("tasks.empty.openChats"),
        icon: "chatbubbles-outline",
        onPress: () => navigation.navigate("Tabs", { screen: "ChatsTab" }),
      }}
    />
  );

  return (
    <Screen>
      <Header title={t("tabs.Tasks")} />
      <OfflineNotice />
      <QueryView query={query} skeleton={skeleton}>
        {() => emptyState}
      </QueryView>
    </Screen>
  );
}
