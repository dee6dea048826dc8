import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { Chip } from "../../components/Chip";
import { ChoiceRow, ListGroup } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { formatHirePeriod } from "../common/hireLabels";

interface Props {
  hires: Hire[];
  selectedHireId: string;
  onSelect: (hireId: string) => void;
}

export function HireSwitcher({ hires, selectedHireId, onSelect }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectHire(hireId: string) {
    setIsOpen(false);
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
    <>
      <Chip icon="swap-horizontal" label={t("hires.switch")} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={t("hires.listTitle")} onClose={() => setIsOpen(false)}>
        {renderGroup("active", t("hires.status.active"))}
        {renderGroup("ended", t("hires.pastHires"))}
      </Sheet>
    </>
  );
}
