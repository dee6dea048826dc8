import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type Agreement, useListAgreementsInfiniteQuery } from "../../api/agreements";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatBaht } from "../../domain/numbers";
import { formatDate } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { getPartyName } from "./agreementDocument";
import { AgreementSheet } from "./AgreementSheet";
import { getParties } from "./agreementSummary";

/** Every agreement of the user, also those of hires that a report hides elsewhere. */
export function AgreementsScreen({ navigation }: ScreenProps<"Agreements">) {
  const { t } = useTranslation();
  const query = useListAgreementsInfiniteQuery();
  const [openedAgreement, setOpenedAgreement] = useState<Agreement | null>(null);
  return (
    <Screen>
      <Header title={t("more.Agreements")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        layout="grouped"
        query={query}
        getKey={({ terms }) => terms.id}
        header={
          <Text variant="caption" color="textMuted">
            {t("agreement.keptForGood")}
          </Text>
        }
        renderItem={(agreement) => (
          <AgreementRow agreement={agreement} onPress={() => setOpenedAgreement(agreement)} />
        )}
        empty={
          <StateView
            icon="document-text"
            title={t("agreement.emptyTitle")}
            message={t("agreement.emptyMessage")}
            action={{
              label: t("tabs.Chats"),
              onPress: () => navigation.navigate("Tabs", { screen: "ChatsTab" }, { pop: true }),
            }}
          />
        }
      />
      {openedAgreement && (
        <AgreementSheet agreement={openedAgreement} onClose={() => setOpenedAgreement(null)} />
      )}
    </Screen>
  );
}

function AgreementRow({ agreement, onPress }: { agreement: Agreement; onPress: () => void }) {
  const { t } = useTranslation();
  const { terms, endedAt, isReplaced } = agreement;
  const { otherParty } = getParties(agreement, useMe().id);
  const hireStatus = endedAt ? "ended" : "active";
  const isInForce = !endedAt && !isReplaced;
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IconTile icon="document-text" tone={isInForce ? "primary" : "neutral"} size={36} />
        <Column isFlexible>
          <Row isWrapping style={styles.title}>
            <Text variant="bodyStrong">{getPartyName(t, otherParty)}</Text>
            <Badge
              tone={isInForce ? "success" : "neutral"}
              label={t(isReplaced ? "agreement.replaced" : `hires.status.${hireStatus}`)}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {`${formatBaht(terms.salaryThb)} · ${formatDate(t, terms.effectiveDate)}`}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, title: { rowGap: 0 } });
