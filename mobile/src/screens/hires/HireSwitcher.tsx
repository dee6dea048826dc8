import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ChoiceRow, ListGroup } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { formatHirePeriod } from "../common/hireLabels";

interface Props {
  isVisible: boolean;
  hires: Hire[];
  selectedHire: Hire;
  /** The number of today's open tasks, by hire id. */
  openTaskCounts: Map<string, number>;
  onSelect: (hireId: string) => void;
  onOpenTerms: () => void;
  onClose: () => void;
}

export function HireSwitcher({
  isVisible,
  hires,
  selectedHire,
  openTaskCounts,
  onSelect,
  onOpenTerms,
  onClose,
}: Props) {
  const { t } = useTranslation();

  function selectHire(hireId: string) {
    onClose();
    onSelect(hireId);
  }

  function openTerms() {
    onClose();
    onOpenTerms();
  }

  function describeHire(hire: Hire): string {
    const total = openTaskCounts.get(hire.id) ?? 0;
    return total > 0 ? t("tasks.openToday", { total }) : formatHirePeriod(t, hire);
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
            description={describeHire(hire)}
            isSelected={hire.id === selectedHire.id}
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
      <Button
        variant="ghost"
        icon="document-text-outline"
        label={t("hires.openDetails", { name: getUserName(t, selectedHire.otherUser) })}
        onPress={openTerms}
      />
    </Sheet>
  );
}
