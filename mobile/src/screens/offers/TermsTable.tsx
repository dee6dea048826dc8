import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListGroup, ListRow } from "../../components/List";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import type { Offer } from "../../domain/offers";
import { formatDate } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { LabourWarnings } from "./LabourLawNotices";
import { formatWageEquivalents } from "./offerLabels";
import { OfferNotes } from "./OfferSummary";

/** Every term of an offer in full, with its labour-law warnings. */
export function TermsTable({ offer, title }: { offer: Offer; title?: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ListGroup title={title}>
        <Column style={styles.section}>
          <Text variant="footnote" color="textMuted">
            {t("offers.terms.salary")}
          </Text>
          <Text variant="display" color="primary">
            {formatBaht(offer.salaryThb)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatWageEquivalents(t, offer)}
          </Text>
        </Column>
        <ListRow
          icon="calendar-outline"
          label={t("offers.terms.daysPerWeek")}
          value={String(offer.daysPerWeek)}
        />
        <ListRow
          icon="time-outline"
          label={t("offers.terms.hoursPerDay")}
          value={String(offer.hoursPerDay)}
        />
        <ListRow
          icon="home-outline"
          label={t("offers.terms.living")}
          value={t(offer.liveIn ? "liveIn.yes" : "liveIn.no")}
        />
        <ListRow
          icon="flag-outline"
          label={t("offers.terms.startDate")}
          value={formatDate(t, offer.startDate)}
        />
        {offer.notes !== "" && (
          <Column gap="xs" style={styles.section}>
            <Text variant="footnote" color="textMuted">
              {t("offers.terms.notes")}
            </Text>
            <OfferNotes offer={offer} />
          </Column>
        )}
      </ListGroup>
      <LabourWarnings terms={offer} />
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: spacing.md } });
