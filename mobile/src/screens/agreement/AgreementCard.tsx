import { useTranslation } from "react-i18next";

import { useGetAgreementQuery } from "../../api/agreements";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { listDocumentLanguages } from "./bilingualDocument";
import { ShareAgreementButton } from "./ShareAgreementButton";

export function AgreementCard({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { currentData: loadedAgreement } = useGetAgreementQuery({ hireId: hire.id });
  const languages = loadedAgreement ? listDocumentLanguages(loadedAgreement) : [];
  const languageNames = languages.map((language) => t(`languages.${language}`));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" size={44} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t("agreement.title")}
          </Text>
          <Text variant="caption" color="textMuted">
            {[t("agreement.format"), ...languageNames].join(" · ")}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {t("agreement.description")}
      </Text>
      <ShareAgreementButton hireId={hire.id} cachedAgreement={loadedAgreement} />
    </Card>
  );
}
