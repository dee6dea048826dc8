import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { Row } from "../../components/Stack";

interface Props {
  applyLabel: string;
  onApply: () => unknown;
  onReset: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Its buttons share a row where they fit, which leaves more of the sheet to the fields. */
export function FilterSheet({ applyLabel, onApply, onReset, onClose, children }: Props) {
  const { t } = useTranslation();
  const footer = (
    <Row isWrapping>
      <Button
        variant="ghost"
        label={t("common.resetFilters")}
        onPress={onReset}
        style={styles.reset}
      />
      <Button label={applyLabel} onPress={onApply} style={styles.apply} />
    </Row>
  );
  return (
    <Sheet isVisible title={t("common.filters")} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { flexGrow: 1, maxWidth: "100%" },
  apply: { flexGrow: 4, maxWidth: "100%" },
});
