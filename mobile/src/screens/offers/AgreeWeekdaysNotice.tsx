import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { hasWeekdays, hasWritableTasks, type Hire } from "../../domain/hires";
import { useTermsProposal } from "./useTermsProposal";

/** Asks the pair of a hire from release 1.0.0 to agree on its weekdays. */
export function AgreeWeekdaysNotice({ hire }: { hire: Hire }) {
  return hasWritableTasks(hire) && !hasWeekdays(hire) && <WeekdaysPrompt hire={hire} />;
}

function WeekdaysPrompt({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const { isAwaitingAnswer, start, sheet } = useTermsProposal(hire);
  return (
    <>
      <Notice
        tone="primary"
        icon="calendar-outline"
        message={t(isAwaitingAnswer ? "offers.newTerms.awaiting" : "offers.newTerms.agreeWeekdays")}
        action={{
          label: t(isAwaitingAnswer ? "offers.newTerms.view" : "offers.newTerms.chooseDays"),
          onPress: start,
        }}
      />
      {sheet}
    </>
  );
}
