import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import { type InterviewAnswer, useAnswerInterviewMutation } from "../../api/interviews";
import type { UserSummary } from "../../api/types";
import { Button, ButtonRow } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Icon, type IconName } from "../../components/Icon";
import { ChoiceRow, Divider, SectionHeading } from "../../components/List";
import { ErrorNotice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getInterviewPhase, type Interview, listUpcomingTimes } from "../../domain/interviews";
import { formatRelativeDay, formatTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { CallSubscriptionNotice } from "../calls/CallSubscriptionNotice";
import { useStartCall } from "../calls/useStartCall";
import { InterviewFact } from "./InterviewFact";
import { formatInterviewTime } from "./interviewLabels";
import { InterviewLocation } from "./InterviewLocation";
import { SendToFriendButton } from "./SendToFriendButton";
import { TrialDayTerms } from "./TrialDay";

interface Props {
  interview: Interview;
  otherUser: UserSummary;
  currentTime: string;
}

/** The times of an open interview, and what the user can do about it. */
export function InterviewDetails(props: Props) {
  const { interview, otherUser } = props;
  const Proposal = interview.proposerId === otherUser.id ? ReceivedProposal : SentProposal;
  return (
    <Column gap="md">
      {interview.mode === "video" && <CallSubscriptionNotice otherUser={otherUser} />}
      {interview.scheduledAt && <ScheduledTime scheduledAt={interview.scheduledAt} />}
      <TrialDayTerms interview={interview} />
      <InterviewLocation interview={interview} />
      {interview.scheduledAt ? (
        <ScheduledActions {...props} scheduledAt={interview.scheduledAt} />
      ) : (
        <Proposal {...props} />
      )}
    </Column>
  );
}

function ReceivedProposal({ interview, otherUser, currentTime }: Props) {
  const { t } = useTranslation();
  const [sendAnswer, { error }] = useInterviewAnswer(interview);
  const [chosenTime, setChosenTime] = useState<string>();
  const times = listUpcomingTimes(interview, currentTime);
  const scheduledAt = times.length === 1 ? times[0] : times.find((time) => time === chosenTime);

  return (
    <Column gap="md">
      <Text variant="caption" color="textMuted">
        {t("interviews.chooseTime", { name: getUserName(t, otherUser) })}
      </Text>
      <Column role="radiogroup">
        {times.map((time) => (
          <Fragment key={time}>
            <Divider />
            <ChoiceRow
              label={formatInterviewTime(t, time)}
              isSelected={time === scheduledAt}
              onPress={() => setChosenTime(time)}
            />
          </Fragment>
        ))}
      </Column>
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          label={t("interviews.confirmTime")}
          isDisabled={scheduledAt === undefined}
          onPress={() => scheduledAt && sendAnswer({ action: "accept", scheduledAt })}
        />
        <CloseInterviewButton interview={interview} otherUser={otherUser} action="decline" />
      </ButtonRow>
    </Column>
  );
}

function SentProposal({ interview, otherUser, currentTime }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Column gap="xs">
        <SectionHeading>{t("interviews.timeZone")}</SectionHeading>
        {listUpcomingTimes(interview, currentTime).map((time) => (
          <InterviewFact key={time} icon="time-outline" text={formatInterviewTime(t, time)} />
        ))}
      </Column>
      <Hint
        icon="hourglass-outline"
        text={t("offers.card.waiting", { name: getUserName(t, otherUser) })}
      />
      <CloseInterviewButton interview={interview} otherUser={otherUser} action="cancel" />
    </Column>
  );
}

function ScheduledTime({ scheduledAt }: { scheduledAt: string }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="display" color="primary">
        {formatTime(scheduledAt)}
      </Text>
      <Text variant="bodyStrong">
        {`${formatRelativeDay(t, scheduledAt)} · ${t("interviews.timeZone")}`}
      </Text>
    </Column>
  );
}

function ScheduledActions({
  interview,
  otherUser,
  currentTime,
  scheduledAt,
}: Props & { scheduledAt: string }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  const isCallDue =
    interview.mode === "video" && getInterviewPhase(interview, currentTime) === "due";

  return (
    <Column gap="md">
      {!isCallDue && (
        <Hint icon="information-circle-outline" text={t(`interviews.hints.${interview.mode}`)} />
      )}
      <ButtonRow>
        {interview.mode !== "video" && (
          <SendToFriendButton
            interview={interview}
            otherUser={otherUser}
            scheduledAt={scheduledAt}
          />
        )}
        {isCallDue && (
          <Button
            icon="videocam"
            label={t("interviews.callNow")}
            onPress={() => startCall({ chatId: interview.chatId }, otherUser)}
          />
        )}
        <CloseInterviewButton interview={interview} otherUser={otherUser} action="cancel" />
      </ButtonRow>
    </Column>
  );
}

function CloseInterviewButton({
  interview,
  otherUser,
  action,
}: Omit<Props, "currentTime"> & { action: "decline" | "cancel" }) {
  const { t } = useTranslation();
  const [sendAnswer] = useInterviewAnswer(interview);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant={action === "cancel" ? "ghost" : "secondary"}
        label={t(`interviews.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        isVisible={isConfirming}
        isDestructive
        title={t(`interviews.${action}.title`)}
        message={t("interviews.refusalMessage", { name: getUserName(t, otherUser) })}
        confirmLabel={t(`interviews.${action}.confirm`)}
        dismissLabel={t("common.back")}
        onConfirm={() => sendAnswer({ action }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function Hint({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function useInterviewAnswer({ id: interviewId, chatId }: Interview) {
  const [answerInterview, result] = useAnswerInterviewMutation();
  const sendAnswer = (answer: InterviewAnswer) => answerInterview({ chatId, interviewId, answer });
  return [sendAnswer, result] as const;
}
