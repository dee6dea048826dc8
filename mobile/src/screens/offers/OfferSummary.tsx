import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { Offer, OfferTerms } from "../../domain/offers";
import { detectScript } from "../../domain/scripts";
import type { TextVariant } from "../../theme/typography";
import { useMe } from "../../store/hooks";
import { AutoTranslatedText } from "../common/AutoTranslatedText";
import { formatScheduleTerms, joinTerms } from "./offerLabels";

interface Props {
  offer: OfferTerms & Pick<Offer, "counteredOffer">;
  salaryVariant?: TextVariant;
}

/** An offer's terms. Each one that a counter-offer changed follows its old value. */
export function OfferSummary({ offer, salaryVariant = "amount" }: Props) {
  const { t } = useTranslation();
  const previousTerms = offer.counteredOffer ?? offer;
  const previousLabels = formatScheduleTerms(t, previousTerms);
  const labels = formatScheduleTerms(t, offer);
  const unchangedLabels = labels.filter(
    (label, index): label is string => label !== undefined && label === previousLabels[index],
  );

  return (
    <Column gap="xs">
      <Row isWrapping gap="xs">
        {previousTerms.salaryThb !== offer.salaryThb && (
          <PreviousValue value={formatBaht(previousTerms.salaryThb)} />
        )}
        <Text variant={salaryVariant}>{formatBaht(offer.salaryThb)}</Text>
        <Text variant="caption" color="textMuted">
          {t("offers.terms.perMonth")}
        </Text>
      </Row>
      {previousLabels.map(
        (previousLabel, index) =>
          previousLabel !== labels[index] && (
            <Row key={index} isWrapping gap="xs">
              {previousLabel !== undefined && <PreviousValue value={previousLabel} />}
              <Text variant="captionStrong">{labels[index]}</Text>
            </Row>
          ),
      )}
      {unchangedLabels.length > 0 && (
        <Text variant="caption" color="textMuted">
          {joinTerms(unchangedLabels)}
        </Text>
      )}
    </Column>
  );
}

function PreviousValue({ value }: { value: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Text
        aria-label={t("offers.terms.previous", { value })}
        variant="caption"
        color="textMuted"
        style={detectScript(value) === "latin" && styles.previous}
      >
        {value}
      </Text>
      <Icon name="arrow-forward" size={16} color="textMuted" />
    </>
  );
}

interface OfferNotesProps {
  offer: Pick<Offer, "id" | "notes" | "fromId"> & Partial<Pick<Offer, "counteredOffer">>;
}

export function OfferNotes({ offer: { id, notes, fromId, counteredOffer } }: OfferNotesProps) {
  const me = useMe();
  if (notes === "") return null;
  // A counter that leaves the notes unchanged repeats the other user's words.
  const isOwnText = fromId === me.id && counteredOffer?.notes !== notes;
  return <AutoTranslatedText source="offer_notes" id={id} text={notes} isOwnText={isOwnText} />;
}

const styles = StyleSheet.create({ previous: { textDecorationLine: "line-through" } });
