import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { useMe } from "../../store/hooks";

/** Opens the user's conversation with the team. An admin has none. */
export function SupportLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMe().role === "admin") return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="chatbubble" />}
        label={t("support.write")}
        onPress={() => navigation.navigate("Support")}
      />
    </ListGroup>
  );
}
