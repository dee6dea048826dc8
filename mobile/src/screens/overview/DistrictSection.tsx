import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { ListGroup } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import { formatInteger } from "../../domain/numbers";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { Bar } from "./Bar";
import { SectionTitle } from "./SectionTitle";
import { getChartMaximum } from "./weeklyFigures";

type Balance = Schemas["DistrictBalance"];

const COLLAPSED_DISTRICT_COUNT = 5;
const SERIES = [
  { name: "openPostCount", icon: "briefcase", tone: "orange" },
  { name: "helperCount", icon: "person", tone: "teal" },
] as const;

/** Open posts against helpers, in the order of `districts`. */
export function DistrictSection({ districts }: { districts: Balance[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDistricts = isExpanded ? districts : districts.slice(0, COLLAPSED_DISTRICT_COUNT);
  const maximum = getChartMaximum(
    shownDistricts.flatMap((balance) => SERIES.map(({ name }) => balance[name])),
  );
  const isEmpty = districts.length === 0;

  return (
    <Column gap="md">
      <SectionTitle
        title={t("overview.districts.title")}
        subtitle={t(isEmpty ? "overview.districts.empty" : "overview.districts.subtitle")}
      />
      {!isEmpty && (
        <>
          <Row isWrapping aria-hidden>
            {SERIES.map(({ name, icon, tone }) => (
              <Badge key={name} icon={icon} tone={tone} label={t(`overview.districts.${name}`)} />
            ))}
          </Row>
          <ListGroup>
            {shownDistricts.map((balance) => (
              <DistrictRow key={balance.district} balance={balance} maximum={maximum} />
            ))}
          </ListGroup>
        </>
      )}
      {shownDistricts.length < districts.length && (
        <Button
          variant="ghost"
          label={t("overview.districts.showAll", { total: districts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

function DistrictRow({ balance, maximum }: { balance: Balance; maximum: number }) {
  const { t, i18n } = useTranslation();
  const { tints } = useTheme();
  const districtName = getDistrictName(balance.district, i18n.language);
  const shortage = balance.openPostCount - balance.helperCount;
  const counts = SERIES.map(({ name }) => `${t(`overview.districts.${name}`)} ${balance[name]}`);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${districtName}: ${counts.join(", ")}`}
      gap="xs"
      style={styles.row}
    >
      <Row isWrapping style={styles.heading}>
        <Text variant="bodyStrong">{districtName}</Text>
        {shortage > 0 && (
          <Badge
            tone="danger"
            icon="person-add"
            label={t("overview.districts.shortage", { total: shortage })}
          />
        )}
      </Row>
      {SERIES.map(({ name, icon, tone }) => (
        <Row key={name}>
          <Icon name={icon} size={14} tint={tints[tone].solid} />
          <Bar fraction={balance[name] / maximum} tone={tone} height={8} />
          <Text variant="captionStrong" align="right" style={styles.count}>
            {formatInteger(balance[name])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  heading: { justifyContent: "space-between" },
  count: { minWidth: 40 },
});
