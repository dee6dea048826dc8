import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { RATINGS } from "../../domain/references";

function getStarIcon(fillFraction: number) {
  if (fillFraction >= 0.75) return "star";
  return fillFraction >= 0.25 ? "star-half" : "star-outline";
}

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("references.stars", { rating })} style={styles.stars}>
      {RATINGS.map((value, index) => (
        <Icon key={value} name={getStarIcon(rating - index)} size={16} color="primary" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stars: { gap: 2 } });
