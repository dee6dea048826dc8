import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Agreement } from "../../api/agreements";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { OriginalText } from "../common/AutoTranslatedText";
import { OfferSummary } from "../offers/OfferSummary";
import { getPartyName } from "./agreementDocument";
import { formatAgreementPeriod, getParties } from "./agreementSummary";
import { ShareAgreementButton } from "./ShareAgreementButton";

interface Props {
  agreement: Agreement;
  onClose: () => void;
}

/** An agreement's terms, its PDF, and the links to its hire's calendar and statements. */
export function AgreementSheet({ agreement, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hireId, terms } = agreement;
  const { ownParty, otherParty } = getParties(agreement, useMe().id);
  const notes = ownParty.notesTranslation ?? terms.notes;

  function openScreen(name: "HireCalendar" | "Pay") {
    onClose();
    navigation.navigate(name, { hireId });
  }

  return (
    <Sheet
      isVisible
      title={getPartyName(t, otherParty)}
      subtitle={formatAgreementPeriod(t, agreement)}
      footer={
        <ShareAgreementButton
          variant="primary"
          hireId={hireId}
          termsId={terms.id}
          cachedAgreement={agreement}
        />
      }
      onClose={onClose}
    >
      <Column gap="xs">
        <OfferSummary offer={{ ...terms, startDate: terms.effectiveDate, counteredOffer: null }} />
        {notes !== "" && <Text variant="caption">{notes}</Text>}
        {notes !== terms.notes && (
          <OriginalText translation={{ status: "translated" }} originalText={terms.notes} />
        )}
      </Column>
      {terms.weekdays !== null && (
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            label={t("calendar.title")}
            onPress={() => openScreen("HireCalendar")}
          />
          <ListRow
            icon="wallet-outline"
            label={t("pay.statements")}
            onPress={() => openScreen("Pay")}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
