import { useTranslation } from "react-i18next";

import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import type { GuideEntryKind } from "../../domain/guides";

const KIND_TILES = [
  { kind: "child", icon: "happy", tone: "pink" },
  { kind: "contact", icon: "call", tone: "teal" },
  { kind: "note", icon: "document-text", tone: "purple" },
] as const;

interface Props {
  onSelect: (kind: GuideEntryKind) => void;
  onClose: () => void;
}

export function EntryKindSheet({ onSelect, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet isVisible title={t("guide.add")} onClose={onClose}>
      <ListGroup>
        {KIND_TILES.map(({ kind, ...tileProps }) => (
          <ListRow
            key={kind}
            leading={<IconTile {...tileProps} size={36} />}
            label={t(`guide.${kind}.add`)}
            onPress={() => onSelect(kind)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
