import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRefuseOfferMutation } from "../../api/offers";
import type { UserSummary } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Sheet } from "../../components/Sheet";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { Offer } from "../../domain/offers";
import { getUserName } from "../../i18n/labels";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { EventRow } from "../common/EventRow";
import { LabourWarnings } from "./LabourLawNotices";
import { OfferFormSheet } from "./OfferFormSheet";
import { getOfferTitle } from "./offerLabels";
import { NotesChangeNotice, PastStartNotice } from "./OfferNotices";
import { OfferReviewSheet } from "./OfferReviewSheet";
import { OfferNotes, OfferSummary } from "./OfferSummary";
import { TermsTable } from "./TermsTable";
import { useComparedOffer } from "./useOfferHire";

type OfferAction = "accept" | "counter" | "decline" | "withdraw";

interface Props {
  offer: Offer;
  otherUser: UserSummary;
}

/** An open offer with its answers, or a closed one as a single line that opens its terms. */
export function OfferCard({ offer, otherUser }: Props) {
  const { t } = useTranslation();
  const [action, setAction] = useState<OfferAction | "read" | null>(null);
  const [refuseOffer] = useRefuseOfferMutation();
  const closeSheet = () => setAction(null);

  // The sheets outlive the open card, so that a late answer shows its error.
  return (
    <>
      {offer.status === "sent" ? (
        <OpenOfferCard offer={offer} otherUser={otherUser} onAction={setAction} />
      ) : (
        <EventRow
          icon="document-text-outline"
          label={`${getOfferTitle(t, offer, otherUser)} · ${formatBaht(offer.salaryThb)}`}
          status={t(`offers.status.${offer.status}`)}
          onPress={() => setAction("read")}
        />
      )}
      {action === "read" && offer.status !== "sent" && (
        <Sheet
          isVisible
          title={getOfferTitle(t, offer, otherUser)}
          subtitle={`${t("offers.card.version", { version: offer.version })} · ${t(`offers.status.${offer.status}`)}`}
          onClose={closeSheet}
        >
          <TermsTable offer={offer} />
          <NotesChangeNotice offer={offer} />
        </Sheet>
      )}
      {action === "accept" && <OfferReviewSheet offer={offer} onClose={closeSheet} />}
      {action === "counter" && (
        <OfferFormSheet
          chatId={offer.chatId}
          otherUser={otherUser}
          lastOffer={offer}
          isTermsChange={offer.isTermsChange}
          onClose={closeSheet}
        />
      )}
      {(action === "decline" || action === "withdraw") && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t(`offers.${action}.title`)}
          message={t(`offers.${action}.message`, { name: getUserName(t, otherUser) })}
          confirmLabel={t(`offers.${action}.confirm`)}
          onConfirm={() => refuseOffer({ offerId: offer.id, action }).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function OpenOfferCard({
  offer,
  otherUser,
  onAction,
}: Props & { onAction: (action: OfferAction) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const comparedOffer = useComparedOffer(offer);

  function renderButton(action: OfferAction) {
    return (
      <Button
        variant={action === "accept" ? "primary" : "secondary"}
        label={t(`offers.actions.${action}`)}
        onPress={() => onAction(action)}
      />
    );
  }

  return (
    <Card style={[styles.card, { borderColor: colors.accent }]}>
      <Row>
        <IconTile icon="document-text" size={32} />
        <Text role="heading" variant="bodyStrong" style={styles.flexible}>
          {getOfferTitle(t, offer, otherUser)}
        </Text>
        <Badge label={t("offers.card.version", { version: offer.version })} />
      </Row>
      <OfferSummary offer={comparedOffer} />
      <OfferNotes offer={offer} />
      <NotesChangeNotice offer={comparedOffer} />
      <PastStartNotice offer={offer} />
      <LabourWarnings assessment={offer.assessment} />
      {offer.fromId === otherUser.id ? (
        <ButtonRow>
          {renderButton("accept")}
          {renderButton("counter")}
          {renderButton("decline")}
        </ButtonRow>
      ) : (
        <Row>
          <Icon name="hourglass-outline" size={18} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.flexible}>
            {t("offers.card.waiting", { name: getUserName(t, otherUser) })}
          </Text>
          {renderButton("withdraw")}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  flexible: { flex: 1 },
});
