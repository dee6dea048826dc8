import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { hasWeekdays, hasWritableTasks, type Hire } from "../../domain/hires";
import { formatDate } from "../../i18n/dates";
import { AgreeWeekdaysNotice } from "../offers/AgreeWeekdaysNotice";
import { TermsTable } from "../offers/TermsTable";
import { useTermsProposal } from "../offers/useTermsProposal";

/** The terms that apply now, any that follow, and the way to propose others. */
export function HireTerms({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { terms, upcomingTerms } = hire;
  return (
    <>
      <AgreeWeekdaysNotice hire={hire} />
      <TermsTable offer={terms} title={t("hires.terms")} />
      {upcomingTerms && (
        <TermsTable
          offer={upcomingTerms}
          title={t("offers.newTerms.from", { date: formatDate(t, upcomingTerms.startDate) })}
        />
      )}
      {hasWritableTasks(hire) && hasWeekdays(hire) && <NewTermsButton hire={hire} />}
    </>
  );
}

function NewTermsButton({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { isAwaitingAnswer, start, sheet } = useTermsProposal(hire);
  return (
    <>
      {isAwaitingAnswer ? (
        <Notice
          tone="primary"
          icon="hourglass-outline"
          message={t("offers.newTerms.awaiting")}
          action={{ label: t("offers.newTerms.view"), onPress: start }}
        />
      ) : (
        <Button
          variant="tonal"
          icon="create-outline"
          label={t("offers.newTerms.title")}
          onPress={start}
        />
      )}
      {sheet}
    </>
  );
}
