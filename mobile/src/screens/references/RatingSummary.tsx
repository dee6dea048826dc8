import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Stars } from "./Stars";

export function RatingSummary({
  page,
  isLarge,
}: {
  page?: Schemas["ReferencePage"];
  isLarge?: boolean;
}) {
  const { t } = useTranslation();
  if (!page?.averageRating) return null;
  const averageText = page.averageRating.toFixed(1);
  return (
    <Row isWrapping>
      <Text variant={isLarge ? "display" : "bodyStrong"}>{averageText}</Text>
      <Stars rating={Number(averageText)} />
      {isLarge && (
        <Text color="textMuted">{t("references.count", { count: page.totalCount })}</Text>
      )}
    </Row>
  );
}
