import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../../components/IconTile";
import { ListGroup, ListRow } from "../../../components/List";
import { findNextSection, type ProfileExtras } from "../../../domain/profileExtras";
import { SECTION_ICONS } from "./sectionIcons";

/** Opens the optional facts, and names the first one that is missing. */
export function ExtrasSuggestion({ extras }: { extras: ProfileExtras }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = findNextSection(extras);
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={section ? SECTION_ICONS[section].icon : "person"} size={36} />}
        label={t(section ? `extras.sections.${section}` : "extras.title")}
        description={section && t("extras.addNext")}
        onPress={() => navigation.navigate("ProfileExtras")}
      />
    </ListGroup>
  );
}
