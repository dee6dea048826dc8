import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { buildDefaultNeeds, buildFeedFilters } from "../../domain/jobPosts";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { NeedsFields } from "../jobs/NeedsFields";
import { StepHeading } from "./OnboardingStep";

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
      <ScrollBody>
        <Column gap="sm">
          <Row style={styles.header}>
            <IconTile icon="search" size={56} />
            <Button variant="ghost" label={t("familyNeeds.skip")} onPress={onDone} />
          </Row>
          <StepHeading title={t("familyNeeds.title")} message={t("familyNeeds.message")} />
        </Column>
        <NeedsFields needs={needs} onChange={setNeeds} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", paddingTop: spacing.md },
});
