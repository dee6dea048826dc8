import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetOwnProfileQuery } from "../../../api/helperProfile";
import { Header } from "../../../components/Header";
import { IconTile } from "../../../components/IconTile";
import { ListGroup, ListRow } from "../../../components/List";
import { Screen, ScrollBody } from "../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import type { Submission } from "../../../domain/helperProfile";
import type { ProfileExtras } from "../../../domain/profileExtras";
import type { ScreenProps } from "../../../navigation/types";
import { radii } from "../../../theme/spacing";
import { OfflineNotice } from "../../common/OfflineNotice";
import { QueryView } from "../../common/QueryView";
import {
  formatAvailability,
  formatDistricts,
  formatLanguageLevel,
  listHouseholdLabels,
} from "../../discover/profileLabels";
import { formatWeekdays } from "../../offers/offerLabels";
import { AvailabilitySheet } from "./AvailabilitySheet";
import { BioSheet } from "./BioSheet";
import { HouseholdSheet, LanguageLevelsSheet, TravelDistrictsSheet } from "./ChoiceSheets";
import { PastJobList } from "./PastJobList";
import { SECTION_ICONS } from "./sectionIcons";

const SECTION_SHEETS = {
  availability: AvailabilitySheet,
  bio: BioSheet,
  languageLevels: LanguageLevelsSheet,
  household: HouseholdSheet,
  travelDistricts: TravelDistrictsSheet,
};
const MAX_BIO_PREVIEW_LENGTH = 60;

type Section = keyof typeof SECTION_SHEETS;

/** The optional facts of the helper's profile. Each one is saved on its own, from a sheet. */
export function ProfileExtrasScreen({ navigation }: ScreenProps<"ProfileExtras">) {
  const { t } = useTranslation();
  const query = useGetOwnProfileQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={310} radius={radii.lg} />
      <SkeletonBlock height={110} radius={radii.lg} />
    </Skeleton>
  );
  return (
    <Screen>
      <Header title={t("extras.title")} onBack={navigation.goBack} />
      <OfflineNotice />
      <QueryView query={query} skeleton={skeleton}>
        {({ extras, submission }) =>
          submission && (
            <ScrollBody onRefresh={query.refetch}>
              <Text variant="caption" color="textMuted">
                {t("extras.hint")}
              </Text>
              <SectionList extras={extras} submission={submission} />
              <PastJobList jobs={extras.pastJobs} submission={submission} />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

function SectionList({ extras, submission }: { extras: ProfileExtras; submission: Submission }) {
  const { t, i18n } = useTranslation();
  const [openSection, setOpenSection] = useState<Section>();
  const OpenSheet = openSection && SECTION_SHEETS[openSection];
  const summaries: Record<Section, string> = {
    availability: [
      extras.availableFrom && formatAvailability(t, extras.availableFrom),
      formatWeekdays(t, extras.weekdays),
    ]
      .filter(Boolean)
      .join(" · "),
    bio: truncateText(extras.bio, MAX_BIO_PREVIEW_LENGTH),
    languageLevels: submission.languages
      .filter((language) => language in extras.languageLevels)
      .map((language) => formatLanguageLevel(t, language, extras))
      .join(", "),
    household: listHouseholdLabels(t, extras).join(", "),
    travelDistricts: formatDistricts(extras.travelDistricts, i18n.language),
  };

  return (
    <>
      <ListGroup>
        {(Object.keys(SECTION_SHEETS) as Section[]).map((section) => (
          <ListRow
            key={section}
            leading={<IconTile {...SECTION_ICONS[section]} size={36} />}
            label={t(`extras.sections.${section}`)}
            description={summaries[section] || t("extras.notAdded")}
            onPress={() => setOpenSection(section)}
          />
        ))}
      </ListGroup>
      {OpenSheet && (
        <OpenSheet
          extras={extras}
          languages={submission.languages}
          onClose={() => setOpenSection(undefined)}
        />
      )}
    </>
  );
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join("")}…` : text;
}
