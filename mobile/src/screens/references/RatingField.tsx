import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Field } from "../../components/Field";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Touchable } from "../../components/Touchable";
import { RATINGS } from "../../domain/references";
import { touchTargets } from "../../theme/spacing";

interface RatingFieldProps {
  /** The value is 0 before the first choice. */
  value: number;
  error?: string;
  onChange: (rating: number) => void;
}

export function RatingField({ value, error, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  const label = t("references.rating");
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap="xs">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t("references.stars", { rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.choice}
          >
            <Icon
              name={rating <= value ? "star" : "star-outline"}
              size={36}
              color={rating <= value ? "primary" : "controlBorder"}
            />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    width: touchTargets.regular,
    height: touchTargets.regular,
    alignItems: "center",
    justifyContent: "center",
  },
});
