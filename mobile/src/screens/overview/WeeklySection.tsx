import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/IconButton";
import { ListGroup } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { FigureRow } from "./FigureRow";
import { SectionTitle } from "./SectionTitle";
import { FIGURE_GROUPS, formatWeekRange, type Week } from "./weeklyFigures";

/** The figures of one of `weeks`, at first the newest. */
export function WeeklySection({ weeks }: { weeks: Week[] }) {
  const { t } = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const selectedWeek = weeks.at(-1 - weeksAgo);
  if (!selectedWeek) return null;

  return (
    <Column gap="md">
      <Row>
        <SectionTitle
          title={t(weeksAgo === 0 ? "overview.currentWeek" : "overview.earlierWeek")}
          subtitle={formatWeekRange(t, selectedWeek)}
        />
        <IconButton
          icon="chevron-back"
          label={t("overview.showPreviousWeek")}
          isDisabled={weeksAgo === weeks.length - 1}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("overview.showNextWeek")}
          isDisabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      {FIGURE_GROUPS.map(({ name: groupName, tone, figures }) => (
        <ListGroup key={groupName} title={t(`overview.groups.${groupName}`)}>
          {figures.map((name) => (
            <FigureRow
              key={name}
              name={name}
              tone={tone}
              weeks={weeks}
              selectedWeek={selectedWeek}
            />
          ))}
        </ListGroup>
      ))}
    </Column>
  );
}
