import type { SessionContext } from "../auth/sessionContext";
import type { OutboxItem } from "../store/outboxSlice";

export async function sendTick(
  _context: SessionContext,
  _item: OutboxItem & { kind: "tick" },
): Promise<void> {}
