import type { ReactElement } from "react";

import type { ChatSummary, Message } from "../../api/types";
import type { Offer } from "../../domain/offers";
import { CallRow } from "../calls/CallRow";
import { InterviewRow } from "../interviews/InterviewRow";
import { OfferRow } from "../offers/OfferRow";
import { JobPostCard } from "./JobPostCard";
import { MessageBubble } from "./MessageBubble";

interface Props {
  chat: ChatSummary;
  message: Message;
  isGrouped: boolean;
  isInViewport: boolean;
  isPeerReachable: boolean;
  /** The offers of the chat's loaded rows. */
  offers: Offer[];
  latestInterviewRowIds: Set<string>;
  voiceLanguages: string[];
}

/** A stored row of the timeline. The return type makes a missing kind a compile error. */
export function MessageRow({ chat, message, ...props }: Props): ReactElement {
  const peer = chat.otherUser;
  switch (message.kind) {
    case "text":
      return (
        <MessageBubble
          message={message}
          isGrouped={props.isGrouped}
          isInViewport={props.isInViewport}
          isReadByPeer={message.sequenceNumber <= chat.otherReadSequenceNumber}
          peerLanguage={peer.chatLang}
          voiceLanguages={props.voiceLanguages}
        />
      );
    case "job_post":
      return <JobPostCard message={message} />;
    case "call":
      return <CallRow call={message.call} peer={peer} isPeerReachable={props.isPeerReachable} />;
    case "interview":
    case "interview_answer":
      return (
        <InterviewRow
          message={message}
          isLatestRow={props.latestInterviewRowIds.has(message.id)}
          peer={peer}
        />
      );
    case "offer":
    case "offer_answer":
    case "hire_ended":
      return <OfferRow message={message} peer={peer} offers={props.offers} />;
  }
}
