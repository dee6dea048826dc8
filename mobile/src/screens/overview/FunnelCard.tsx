import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatInteger } from "../../domain/numbers";
import { Bar } from "./Bar";
import { SectionTitle } from "./SectionTitle";

const STEPS = ["signUpCount", "chatCount", "interviewCount", "hireCount"] as const;

export function FunnelCard({ funnel }: { funnel: Schemas["Funnel"] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle title={t("overview.funnel.title")} subtitle={t("overview.funnel.subtitle")} />
      {funnel.signUpCount === 0 ? (
        <Text color="textMuted">{t("overview.funnel.empty")}</Text>
      ) : (
        STEPS.map((step) => (
          <FunnelStep
            key={step}
            label={t(`overview.funnel.${step}`)}
            count={funnel[step]}
            fraction={funnel[step] / funnel.signUpCount}
          />
        ))
      )}
    </Card>
  );
}

interface StepProps {
  label: string;
  count: number;
  fraction: number;
}

function FunnelStep({ label, count, fraction }: StepProps) {
  const percent = `${Math.round(fraction * 100)}%`;
  return (
    <Column accessible role="img" aria-label={`${label}: ${count}, ${percent}`} gap="xs">
      <Row>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="h3">{formatInteger(count)}</Text>
        <Text variant="caption" color="textMuted" align="right" style={styles.percent}>
          {percent}
        </Text>
      </Row>
      <Bar fraction={fraction} tone="primary" height={14} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  percent: { minWidth: 40 },
});
