import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useListPayStatementsInfiniteQuery } from "../../api/payStatements";
import { needsAction } from "../../domain/payStatements";
import { useMe } from "../../store/hooks";
import { Shortcut } from "./Shortcut";

/** Its query also stores the last statements on the phone, for a first visit that is offline. */
export function PayShortcut({ hireId }: { hireId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const statements = useListPayStatementsInfiniteQuery(hireId).currentData?.pages[0]?.items ?? [];
  return (
    <Shortcut
      icon="wallet"
      tone="olive"
      label={t("pay.title")}
      badgeCount={statements.filter((statement) => needsAction(statement, role)).length}
      onPress={() => navigation.navigate("Pay", { hireId })}
    />
  );
}
