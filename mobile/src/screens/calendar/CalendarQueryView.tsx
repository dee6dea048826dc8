import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StateView } from "../../components/StateView";
import type { MonthCalendar } from "../../domain/calendars";
import { radii } from "../../theme/spacing";
import { type QueryResult, QueryView } from "../common/QueryView";
import { AgreeWeekdaysNotice } from "../offers/AgreeWeekdaysNotice";
import { useWritableHire } from "./useCalendar";

interface Props {
  hireId: string;
  query: QueryResult<Schemas["CalendarResponse"]>;
  children: (calendar: MonthCalendar) => ReactNode;
}

/** A `QueryView` that also explains a hire whose terms have no weekdays. */
export function CalendarQueryView({ hireId, query, children }: Props) {
  const { t } = useTranslation();
  const hire = useWritableHire(hireId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={340} radius={radii.lg} />
      <SkeletonBlock width="50%" />
      <SkeletonBlock height={56} radius={radii.lg} />
    </Skeleton>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ calendar }) =>
        calendar ? (
          children(calendar)
        ) : (
          <StateView icon="calendar" tone="blue" title={t("calendar.empty.title")}>
            {hire && <AgreeWeekdaysNotice hire={hire} />}
          </StateView>
        )
      }
    </QueryView>
  );
}
