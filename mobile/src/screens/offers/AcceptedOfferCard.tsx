import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Offer } from "../../domain/offers";
import { spacing } from "../../theme/spacing";
import { useOpenTasks } from "../common/useOpenTasks";
import { OfferSummary } from "./OfferSummary";
import { useOfferHire } from "./useOfferHire";

/** The chat's row for an accepted offer, which leads to its hire. */
export function AcceptedOfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTasks = useOpenTasks();
  const hire = useOfferHire(offer);
  const eventKey = offer.isTermsChange ? "offers.newTerms.accepted" : "offers.accepted.event";
  const hasEnded = hire?.status === "ended";

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="checkmark-circle" tone={hasEnded ? "neutral" : "success"} size={32} />
        <Text role="heading" variant="bodyStrong">
          {t(hasEnded ? "offers.status.accepted" : eventKey)}
        </Text>
        {hasEnded && <Badge tone="neutral" label={t("hires.status.ended")} />}
      </Row>
      <OfferSummary offer={{ ...offer, counteredOffer: null }} />
      {hire && (
        <ButtonRow>
          {!hasEnded && (
            <Button
              variant="tonal"
              label={t("offers.accepted.openTasks")}
              onPress={() => openTasks(hire.id)}
            />
          )}
          <Button
            variant="secondary"
            label={t("hires.terms")}
            onPress={() => navigation.navigate("Hire", { hireId: hire.id })}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
