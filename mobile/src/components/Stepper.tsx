import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "./IconButton";
import { ListRow } from "./List";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** A labelled row that changes a small whole number by one. */
export function Stepper({ label, value, minimum, maximum, onChange }: Props) {
  const { t } = useTranslation();
  const controls = (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={t("stepper.decrease", { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="h3" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t("stepper.increase", { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
  return <ListRow label={label} trailing={controls} />;
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
