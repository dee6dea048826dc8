import { useTranslation } from "react-i18next";

import { useSetListingPauseMutation } from "../../api/helperProfile";
import { useCopyPreviousHireMutation, useGetHireSetupQuery } from "../../api/hireSetup";
import { useSetJobPostStatusMutation } from "../../api/jobPosts";
import { addDays, getBangkokToday } from "../../domain/dates";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import { formatJobHeadline } from "../../i18n/jobPosts";
import { useMe } from "../../store/hooks";
import { PromptCard } from "./PromptCard";

const PROMPT_PERIOD_DAYS = 7;

/** What each side is offered in the first days after the acceptance, and a family until its start. */
export function NewHirePrompts({ hire }: { hire: Hire }) {
  const { role } = useMe();
  const isRecent = (date: string) => getBangkokToday() <= addDays(date, PROMPT_PERIOD_DAYS);
  if (!hasWritableTasks(hire)) return null;
  if (role === "helper") return isRecent(hire.startedAt) && <PauseListingPrompt hireId={hire.id} />;
  return (
    [hire.startedAt, hire.offer.startDate].some(isRecent) && <FamilyPrompts hireId={hire.id} />
  );
}

function PauseListingPrompt({ hireId }: { hireId: string }) {
  const { t } = useTranslation();
  const { helper } = useMe();
  const [setListingPause] = useSetListingPauseMutation();
  if (helper?.verifyStatus !== "approved" || helper.isPaused) return null;
  return (
    <PromptCard
      storageName={`pausePromptAnswered:${hireId}`}
      icon="pause"
      labels={t("hires.pause", { returnObjects: true })}
      onConfirm={() => setListingPause({ isPaused: true })}
    />
  );
}

function FamilyPrompts({ hireId }: { hireId: string }) {
  const { t } = useTranslation();
  const { currentData: setup } = useGetHireSetupQuery(hireId);
  const [setJobPostStatus] = useSetJobPostStatusMutation();
  const [copyPreviousHire] = useCopyPreviousHireMutation();
  if (!setup) return null;

  const {
    openJobPost: post,
    copyableTaskCount: taskCount,
    copyableGuideEntryCount: entryCount,
  } = setup;
  return (
    <>
      {taskCount + entryCount > 0 && (
        <PromptCard
          storageName={`copyPromptAnswered:${hireId}`}
          icon="copy-outline"
          labels={{
            ...t("hires.copy", { returnObjects: true }),
            message: t("hires.copy.message", { taskCount, entryCount }),
          }}
          onConfirm={() => copyPreviousHire(hireId)}
        />
      )}
      {post && (
        <PromptCard
          storageName={`closePostPromptAnswered:${hireId}`}
          icon="lock-closed-outline"
          labels={{
            ...t("hires.closePost", { returnObjects: true }),
            message: t("hires.closePost.message", { title: formatJobHeadline(t, post) }),
          }}
          onConfirm={() => setJobPostStatus({ id: post.id, status: "closed" })}
        />
      )}
    </>
  );
}
