import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../../components/IconTile";
import { ListGroup, ListRow } from "../../../components/List";
import { ROLE_TYPE_ICONS } from "../../../components/roleTypes";
import { Column } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import type { Submission } from "../../../domain/helperProfile";
import { MAX_PAST_JOB_COUNT, type PastJob } from "../../../domain/profileExtras";
import { formatJobTitle, formatJobYears } from "../../discover/profileLabels";
import { PastJobSheet } from "./PastJobSheet";

export function PastJobList({ jobs, submission }: { jobs: PastJob[]; submission: Submission }) {
  const { t } = useTranslation();
  const [openJob, setOpenJob] = useState<PastJob | "new">();
  return (
    <Column gap="sm">
      <ListGroup title={t("extras.sections.pastJobs")}>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            leading={<IconTile {...ROLE_TYPE_ICONS[job.roleType]} size={36} />}
            label={formatJobTitle(t, job)}
            description={formatJobYears(t, job)}
            onPress={() => setOpenJob(job)}
          />
        ))}
        {jobs.length < MAX_PAST_JOB_COUNT && (
          <ListRow
            leading={<IconTile icon="add" size={36} />}
            label={t("pastJobs.add")}
            onPress={() => setOpenJob("new")}
          />
        )}
      </ListGroup>
      <Text variant="footnote" color="textMuted">
        {t("pastJobs.hint")}
      </Text>
      {openJob && (
        <PastJobSheet
          job={openJob === "new" ? undefined : openJob}
          submission={submission}
          onClose={() => setOpenJob(undefined)}
        />
      )}
    </Column>
  );
}
