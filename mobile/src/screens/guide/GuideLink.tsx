import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { isGuideClosed } from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { useAllergySummary } from "./useAllergySummary";

/** Opens the hire's guide, and names the children who have allergies. */
export function GuideLink({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const allergySummary = useAllergySummary(hire.id);
  if (isGuideClosed(hire, role)) return null;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="book" />}
        label={t("guide.title")}
        description={allergySummary ?? t("guide.summary")}
        onPress={() => navigation.navigate("Guide", { hireId: hire.id })}
      />
    </ListGroup>
  );
}
