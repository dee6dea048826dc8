import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { isGuideClosed } from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { CalendarShortcut, SickTodayShortcut } from "./CalendarShortcuts";
import { PayShortcut } from "./PayShortcut";
import { Shortcut } from "./Shortcut";

/** Leads from the tasks to the hire's other screens. */
export function HireShortcuts({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const params = { hireId: hire.id };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {!isGuideClosed(hire, role) && (
        <Shortcut
          icon="sunny"
          tone="orange"
          label={t("tasks.shortcuts.log")}
          accessibleLabel={t("log.title")}
          onPress={() => navigation.navigate("DayLog", params)}
        />
      )}
      {role === "helper" && <SickTodayShortcut hire={hire} />}
      <CalendarShortcut hire={hire} />
      <PayShortcut hireId={hire.id} />
      {!isGuideClosed(hire, role) && (
        <Shortcut
          icon="book"
          tone="pink"
          label={t("tasks.shortcuts.guide")}
          accessibleLabel={t("guide.title")}
          onPress={() => navigation.navigate("Guide", params)}
        />
      )}
      <Shortcut
        icon="document-text"
        tone="purple"
        label={t("chat.hireTerms")}
        accessibleLabel={t("hires.openDetails", { name: getUserName(t, hire.otherUser) })}
        onPress={() => navigation.navigate("Hire", params)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Long labels and large text scroll to the screen's edges instead of breaking a word.
  scroller: { marginHorizontal: -spacing.lg },
  row: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
