import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { ChoiceRow, ListGroup } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { formatHirePeriod } from "../common/hireLabels";

interface Props {
  isVisible: boolean;
  hires: Hire[];
  selectedHireId: string;
  onSelect: (hireId: string) => void;
  onClose: () => void;
}

export function HireSwitcher({ isVisible, hires, selectedHireId, onSelect, onClose }: Props) {
  const { t } = useTranslation();

  function selectHire(hireId: string) {
    onClose();
    onSelect(hireId);
  }

  function renderGroup(status: Hire["status"], title: string) {
    const groupHires = hires.filter((hire) => hire.status === status);
    if (groupHires.length === 0) return null;
    return (
      <ListGroup title={title}>
        {groupHires.map((hire) => (
          <ChoiceRow
            key={hire.id}
            leading={<Avatar user={hire.otherUser} size={40} />}
            label={getUserName(t, hire.otherUser)}
            description={formatHirePeriod(t, hire)}
            isSelected={hire.id === selectedHireId}
            onPress={() => selectHire(hire.id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={t("hires.listTitle")} onClose={onClose}>
      {renderGroup("active", t("hires.status.active"))}
      {renderGroup("ended", t("hires.pastHires"))}
    </Sheet>
  );
}
