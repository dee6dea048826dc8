import type { ReactElement } from "react";

import type { ChatSummary, Message } from "../../api/types";
import type { Offer } from "../../domain/offers";
import { EntryRow } from "../calendar/EntryRow";
import { CallRow } from "../calls/CallRow";
import { InterviewRow } from "../interviews/InterviewRow";
import { OfferRow } from "../offers/OfferRow";
import { JobPostCard } from "./JobPostCard";
import { MessageBubble } from "./MessageBubble";
import { PhotoBubble } from "./PhotoBubble";
import { UnknownKindRow } from "./UnknownKindRow";
import { VoiceBubble } from "./VoiceBubble";

interface Props {
  chat: ChatSummary;
  message: Message;
  isGrouped: boolean;
  isInViewport: boolean;
  isOtherUserReachable: boolean;
  isIncomingBlurred: boolean;
  /** The offers of the chat's loaded rows. */
  offers: Offer[];
  latestInterviewRowIds: Set<string>;
  latestEntryRowIds: Set<string>;
  voiceLanguages: string[];
}

/** A stored row of the timeline. Only a kind that the API types lack reaches the default. */
export function MessageRow({ chat, message, ...props }: Props): ReactElement {
  const { otherUser } = chat;
  const bubbleProps = {
    isGrouped: props.isGrouped,
    isInViewport: props.isInViewport,
    isReadByOtherUser: message.sequenceNumber <= chat.otherReadSequenceNumber,
    otherUserLanguage: otherUser.chatLang,
    voiceLanguages: props.voiceLanguages,
  };
  switch (message.kind) {
    case "text":
      return <MessageBubble message={message} {...bubbleProps} />;
    case "photo":
      return (
        <PhotoBubble
          message={message}
          isIncomingBlurred={props.isIncomingBlurred}
          {...bubbleProps}
        />
      );
    case "voice":
      return <VoiceBubble message={message} {...bubbleProps} />;
    case "job_post":
      return <JobPostCard message={message} />;
    case "call":
      return (
        <CallRow
          call={message.call}
          otherUser={otherUser}
          isOtherUserReachable={props.isOtherUserReachable}
        />
      );
    case "interview":
    case "interview_answer":
      return (
        <InterviewRow
          message={message}
          isLatestRow={props.latestInterviewRowIds.has(message.id)}
          otherUser={otherUser}
        />
      );
    case "hire_entry":
      return <EntryRow message={message} isLatestRow={props.latestEntryRowIds.has(message.id)} />;
    case "offer":
    case "offer_answer":
    case "hire_ended":
      return <OfferRow message={message} otherUser={otherUser} offers={props.offers} />;
    default:
      message satisfies never;
      return <UnknownKindRow />;
  }
}
