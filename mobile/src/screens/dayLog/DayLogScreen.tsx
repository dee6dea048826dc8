import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { isGuideClosed } from "../../domain/guides";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { ErrorView } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { ClosedDayLog } from "./ClosedDayLog";
import { LogSkeleton } from "./LogSkeleton";
import { OpenDayLog } from "./OpenDayLog";

export function DayLogScreen({ navigation, route }: ScreenProps<"DayLog">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { hireId, date } = route.params;
  const { currentData, error, isFetching, refetch } = useGetHiresQuery();
  const hire = currentData?.items.find(({ id }) => id === hireId);
  useReadScreenNotifications("DayLog", hireId);

  if (!hire && (isFetching || error)) {
    return (
      <Screen>
        <Header title={t("log.title")} onBack={navigation.goBack} />
        {error ? <ErrorView error={error} onRetry={refetch} /> : <LogSkeleton />}
      </Screen>
    );
  }
  if (!hire || isGuideClosed(hire, role)) return <ClosedDayLog onBack={navigation.goBack} />;
  return (
    <OpenDayLog
      key={hire.id}
      hire={hire}
      selectedDate={date}
      onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
      onBack={navigation.goBack}
    />
  );
}
