import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { IconButton } from "../../components/IconButton";
import type { PayParties, PayStatement } from "../../domain/payStatements";
import { loadAgreementStyles } from "../agreement/agreementStyles";
import { useErrorToast } from "../common/useErrorToast";
import { buildStatementHtml } from "./statementDocument";

interface Props {
  statement: PayStatement;
  parties: PayParties;
}

/** Makes the statement as a PDF and opens the share sheet. It needs no connection. */
export function ShareStatementButton({ statement, parties }: Props) {
  const { t } = useTranslation();
  const { readAssetBase64, sharePdf } = useAdapters();
  const showErrorToast = useErrorToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement() {
    setIsSharing(true);
    try {
      const styles = await loadAgreementStyles(readAssetBase64);
      const fileName = `waijai-pay-${statement.month.slice(0, "YYYY-MM".length)}.pdf`;
      await sharePdf(fileName, buildStatementHtml(statement, parties, styles));
    } catch (error) {
      showErrorToast(error);
    }
    setIsSharing(false);
  }

  return (
    <IconButton
      icon="share-outline"
      label={t("agreement.share")}
      isDisabled={isSharing}
      onPress={shareStatement}
    />
  );
}
