import { useTranslation } from "react-i18next";

import { useGetOverviewQuery } from "../../api/overview";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen, ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { formatDateTime } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { radii } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { DistrictSection } from "./DistrictSection";
import { FunnelCard } from "./FunnelCard";
import { WeeklySection } from "./WeeklySection";

export function OverviewScreen({ navigation }: ScreenProps<"Overview">) {
  const { t } = useTranslation();
  const query = useGetOverviewQuery();
  useRefetchOnFocus(query);
  const computedAt = query.currentData?.computedAt;

  return (
    <Screen>
      <Header
        title={t("tabs.Overview")}
        subtitle={computedAt && t("overview.computedAt", { time: formatDateTime(t, computedAt) })}
      >
        <IconButton
          icon="people-outline"
          label={t("more.Users")}
          onPress={() => navigation.navigate("Users")}
        />
      </Header>
      <OfflineNotice />
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {({ funnel, weeks, districts }) => (
          <ScrollBody onRefresh={query.refetch}>
            <Column gap="xl">
              <FunnelCard funnel={funnel} />
              <WeeklySection weeks={weeks} />
              <DistrictSection districts={districts} />
            </Column>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function OverviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={290} radius={radii.lg} />
      <SkeletonBlock width="45%" height={20} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={230} radius={radii.lg} />
    </Skeleton>
  );
}
