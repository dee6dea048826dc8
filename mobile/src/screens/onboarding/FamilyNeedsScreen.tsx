import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Screen, ScrollBody } from "../../components/Screen";
import { buildDefaultNeeds, buildFeedFilters } from "../../domain/jobPosts";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch } from "../../store/hooks";
import { NeedsFields } from "../jobs/NeedsFields";
import { StepHeading } from "../common/StepHeading";
import { SetupHeader } from "./SetupHeader";

/** The answers set the feed's filters and draft the first post. They stay on the phone. */
export function FamilyNeedsScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [needs, setNeeds] = useState(buildDefaultNeeds);

  function saveNeeds() {
    dispatch(feedSettingsChanged({ filters: buildFeedFilters(needs), postDraft: needs }));
    onDone();
  }

  return (
    <Screen footer={<Button size="large" label={t("familyProfile.start")} onPress={saveNeeds} />}>
      <SetupHeader icon="search" exitAction={{ label: t("familyNeeds.skip"), onPress: onDone }} />
      <ScrollBody>
        <StepHeading title={t("familyNeeds.title")} message={t("familyNeeds.message")} />
        <NeedsFields needs={needs} onChange={setNeeds} />
      </ScrollBody>
    </Screen>
  );
}
