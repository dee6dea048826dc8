import type { Me, SwipeDecision } from "../api/types";
import type { LocalAttachment } from "./attachments";
import type { LogWrite } from "./dayLogs";
import type { Tick } from "./taskOccurrences";

export interface Swipe {
  helperId: string;
  helperName: string;
  /** Null leaves the helper undecided, which returns her to the feed. */
  decision: SwipeDecision | null;
}

type Languages = Partial<Pick<Me, "uiLang" | "chatLang">>;

export type OutboxWrite =
  | { kind: "message"; chatId: string; text: string; attachment?: LocalAttachment }
  | ({ kind: "tick"; hireId: string } & Tick)
  | LogWrite
  | ({ kind: "swipe" } & Swipe)
  | { kind: "languages"; languages: Languages };

export type OutboxItem = OutboxWrite & {
  /** The client id, by which the server recognizes a repeated attempt. */
  id: string;
  createdAt: string;
  /** The code of the server's error, or null while the write is pending. */
  errorCode: string | null;
};

export type OutboxMessage = OutboxItem & { kind: "message" };
export type OutboxLogWrite = OutboxItem & LogWrite;

export function isLogWrite(item: OutboxItem): item is OutboxLogWrite {
  return item.kind === "logEntry" || item.kind === "logDeletion" || item.kind === "logPhoto";
}
