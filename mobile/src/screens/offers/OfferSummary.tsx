import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { Offer, OfferTerms } from "../../domain/offers";
import { detectScript } from "../../domain/scripts";
import type { TextVariant } from "../../theme/typography";
import { TranslateControl } from "../common/TranslateControl";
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

export function OfferNotes({ offer }: { offer: Pick<Offer, "id" | "notes"> }) {
  if (offer.notes === "") return null;
  return (
    <Column>
      <Text>{offer.notes}</Text>
      <TranslateControl sourceType="offer_notes" sourceId={offer.id} text={offer.notes} />
    </Column>
  );
}

const styles = StyleSheet.create({ previous: { textDecorationLine: "line-through" } });
