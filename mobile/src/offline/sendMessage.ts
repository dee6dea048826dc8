import type { SessionContext } from "../auth/sessionContext";
import type { OutboxItem } from "../store/outboxSlice";

export async function sendMessage(
  _context: SessionContext,
  _item: OutboxItem & { kind: "message" },
): Promise<void> {}
