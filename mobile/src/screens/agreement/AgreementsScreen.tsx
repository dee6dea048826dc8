import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Agreement, useListAgreementsInfiniteQuery } from "../../api/agreements";
import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { radii } from "../../theme/spacing";
import { formatHirePeriod } from "../common/hireLabels";
import { OriginalText } from "../common/AutoTranslatedText";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { OfferSummary } from "../offers/OfferSummary";
import { getPartyName } from "./agreementDocument";
import { ShareAgreementButton } from "./ShareAgreementButton";

const CARD_HEIGHT = 210;

/** Every agreement of the user, also those of hires that a report hides elsewhere. */
export function AgreementsScreen({ navigation }: ScreenProps<"Agreements">) {
  const { t } = useTranslation();
  const query = useListAgreementsInfiniteQuery();
  return (
    <Screen>
      <Header title={t("more.Agreements")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        getKey={({ terms }) => terms.id}
        header={
          <Text variant="caption" color="textMuted">
            {t("agreement.keptForGood")}
          </Text>
        }
        renderItem={(agreement) => <AgreementSummary agreement={agreement} />}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={CARD_HEIGHT} radius={radii.lg} />
            <SkeletonBlock height={CARD_HEIGHT} radius={radii.lg} />
          </Skeleton>
        }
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
    </Screen>
  );
}

function AgreementSummary({ agreement }: { agreement: Agreement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hireId, terms, endedAt, isReplaced, family, helper } = agreement;
  const [ownParty, otherParty] =
    useMe().id === family.user.id ? [family, helper] : [helper, family];
  const notes = ownParty.notesTranslation ?? terms.notes;
  const hireStatus = endedAt ? "ended" : "active";
  const isInForce = !endedAt && !isReplaced;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" tone={isInForce ? "primary" : "neutral"} size={44} />
        <Column isFlexible>
          <Row isWrapping>
            <Text role="heading" variant="h3">
              {getPartyName(t, otherParty)}
            </Text>
            <Badge
              tone={isInForce ? "success" : "neutral"}
              label={t(isReplaced ? "agreement.replaced" : `hires.status.${hireStatus}`)}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {formatHirePeriod(t, { startedAt: terms.acceptedAt, endedAt })}
          </Text>
        </Column>
      </Row>
      <OfferSummary offer={{ ...terms, startDate: terms.effectiveDate, counteredOffer: null }} />
      {notes !== "" && <Text variant="caption">{notes}</Text>}
      {notes !== terms.notes && (
        <OriginalText translation={{ status: "translated" }} originalText={terms.notes} />
      )}
      <ShareAgreementButton hireId={hireId} termsId={terms.id} cachedAgreement={agreement} />
      {terms.weekdays !== null && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t("calendar.title")}
            onPress={() => navigation.navigate("HireCalendar", { hireId })}
          />
          <Button
            variant="secondary"
            icon="wallet-outline"
            label={t("pay.statements")}
            onPress={() => navigation.navigate("Pay", { hireId })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
