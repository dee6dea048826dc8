import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListGroup, ListRow } from "../../components/List";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { Offer } from "../../domain/offers";
import { spacing } from "../../theme/spacing";
import { LabourWarnings } from "./LabourLawNotices";
import { formatWageEquivalents, listTermRows } from "./offerLabels";
import { OfferNotes } from "./OfferSummary";

/** Every term of an offer in full, with its labour-law warnings. */
export function TermsTable({ offer, title }: { offer: Offer; title?: string }) {
  const { t } = useTranslation();
  // An open offer's warnings lead, so that they show above its Accept button without scrolling.
  const isOpen = offer.status === "sent";
  const warnings = <LabourWarnings assessment={offer.assessment} />;
  return (
    <Column gap="md">
      {isOpen && warnings}
      <ListGroup title={title}>
        <Column style={styles.section}>
          <Text variant="footnote" color="textMuted">
            {t("offers.terms.salary")}
          </Text>
          <Text variant="display" color="primary">
            {formatBaht(offer.salaryThb)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatWageEquivalents(t, offer.assessment)}
          </Text>
        </Column>
        {listTermRows(t, offer).map((row) => (
          <ListRow key={row.label} {...row} />
        ))}
        {offer.notes !== "" && (
          <Column gap="xs" style={styles.section}>
            <Text variant="footnote" color="textMuted">
              {t("offers.terms.notes")}
            </Text>
            <OfferNotes offer={offer} />
          </Column>
        )}
      </ListGroup>
      {!isOpen && warnings}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: spacing.md } });
