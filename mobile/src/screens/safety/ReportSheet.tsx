export function ReportSheet(_props: {
  isVisible: boolean;
  target: { id: string; displayName: string | null };
  chatId?: string;
  onClose: () => void;
  onHidden?: () => void;
}) {
  return null;
}
