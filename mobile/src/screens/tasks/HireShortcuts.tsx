import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row } from "../../components/Stack";
import { isGuideClosed } from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { CalendarShortcut } from "./CalendarShortcut";
import { PayShortcut } from "./PayShortcut";
import { Shortcut } from "./Shortcut";

/** Leads from the tasks to the hire's other screens. The terms replace a closed log and guide. */
export function HireShortcuts({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = isGuideClosed(hire, useMe().role);
  const params = { hireId: hire.id };

  return (
    <Row style={styles.row}>
      {!isClosed && (
        <Shortcut
          icon="sunny"
          tone="orange"
          label={t("tasks.shortcuts.log")}
          accessibleLabel={t("log.title")}
          onPress={() => navigation.navigate("DayLog", params)}
        />
      )}
      <CalendarShortcut hire={hire} />
      <PayShortcut hireId={hire.id} />
      {isClosed ? (
        <Shortcut
          icon="document-text"
          tone="purple"
          label={t("chat.hireTerms")}
          onPress={() => navigation.navigate("Hire", params)}
        />
      ) : (
        <Shortcut
          icon="book"
          tone="pink"
          label={t("tasks.shortcuts.guide")}
          accessibleLabel={t("guide.title")}
          onPress={() => navigation.navigate("Guide", params)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: 0, paddingTop: spacing.xs },
});
