import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { ROLE_TYPE_ICONS } from "../../components/roleTypes";
import { Column } from "../../components/Stack";
import type { PastJob } from "../../domain/profileExtras";
import { getWorkedDuration } from "../../domain/references";
import { spacing } from "../../theme/spacing";
import { formatJobTitle, formatJobYears } from "./profileLabels";
import { ProfileText } from "./ProfileText";

const TILE_SIZE = 36;

/** The hires that Waijai recorded, and then what the helper states herself. */
export function WorkHistory({ helper }: { helper: Schemas["HelperDetail"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReferences() {
    navigation.navigate("References", {
      userId: helper.id,
      role: "helper",
      name: helper.displayName,
    });
  }

  return (
    <ListGroup title={t("workHistory.title")}>
      {helper.completedHires.map((hire, index) => (
        <CompletedHireRow key={index} hire={hire} onOpenReference={openReferences} />
      ))}
      {helper.extras.pastJobs.map((job) => (
        <PastJobRow key={job.id} job={job} helperId={helper.id} />
      ))}
      <ListRow
        leading={<IconTile icon="ribbon" tone="neutral" size={TILE_SIZE} />}
        label={t("helperProfile.experience", { count: helper.experienceYears })}
        description={t("workHistory.ownWords")}
      />
    </ListGroup>
  );
}

interface CompletedHireRowProps {
  hire: Schemas["CompletedHire"];
  onOpenReference: () => void;
}

function CompletedHireRow({
  hire: { workedDayCount, endYear, rating },
  onOpenReference,
}: CompletedHireRowProps) {
  const { t } = useTranslation();
  const { unit, count } = getWorkedDuration(workedDayCount);
  const duration = t(unit === "years" ? "common.years" : `workHistory.${unit}`, { count });
  const year = t("workHistory.year", { year: endYear });
  return (
    <ListRow
      leading={<IconTile icon="checkmark-done" tone="success" size={TILE_SIZE} />}
      label={`${t("workHistory.hired")} · ${duration}`}
      description={rating === null ? year : `${year} · ${t("workHistory.rating", { rating })}`}
      onPress={rating === null ? undefined : onOpenReference}
    />
  );
}

function PastJobRow({ job, helperId }: { job: PastJob; helperId: string }) {
  const { t } = useTranslation();
  return (
    <Column>
      <ListRow
        leading={<IconTile {...ROLE_TYPE_ICONS[job.roleType]} size={TILE_SIZE} />}
        label={formatJobTitle(t, job)}
        description={`${formatJobYears(t, job)} · ${t("workHistory.ownWords")}`}
      />
      {job.description !== "" && (
        <Column style={styles.description}>
          <ProfileText
            helperId={helperId}
            source="past_job_description"
            id={job.id}
            text={job.description}
            translations={job.descriptionTranslations}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  description: { paddingLeft: TILE_SIZE + spacing.md, paddingBottom: spacing.md },
});
