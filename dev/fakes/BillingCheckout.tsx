import type { IconName } from "mobile/src/components/Icon";
import { ListGroup, ListRow } from "mobile/src/components/List";
import { Sheet } from "mobile/src/components/Sheet";
import { useEffect, useState } from "react";

import { type CheckoutChoice, type CheckoutRequest, setCheckoutPresenter } from "./billing";

type ChoiceRow = [choice: CheckoutChoice, icon: IconName, label: string, description: string];

const CHOICES_BY_GROUP: Record<string, ChoiceRow[]> = {
  "The subscription is": [
    ["active", "checkmark-circle-outline", "Active", "Paid for 30 days"],
    ["past_due", "time-outline", "Past due", "3 grace days"],
    ["cancelled", "calendar-outline", "Cancelled", "Access for 30 more days"],
    ["none", "remove-circle-outline", "None", "Expired just now"],
  ],
  "The store fails": [
    ["refused", "card-outline", "Refusal", "The payment is declined"],
    ["outage", "cloud-offline-outline", "Outage", "The store is unreachable"],
    ["unavailable", "ban-outline", "No vendor", "As in production, until the app restarts"],
  ],
};

/** Stands in for the store's own sheets. */
export function BillingCheckout() {
  const [request, setRequest] = useState<CheckoutRequest | null>(null);
  useEffect(() => setCheckoutPresenter(setRequest), []);
  if (!request) return null;

  function closeCheckout(choice: CheckoutChoice) {
    request?.choose(choice);
    setRequest(null);
  }

  return (
    <Sheet
      isVisible
      title={request.title}
      subtitle="Nothing is charged."
      onClose={() => closeCheckout("dismissed")}
    >
      {Object.entries(CHOICES_BY_GROUP).map(([title, choices]) => (
        <ListGroup key={title} title={title}>
          {choices.map(([choice, icon, label, description]) => (
            <ListRow
              key={choice}
              icon={icon}
              label={label}
              description={description}
              onPress={() => closeCheckout(choice)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
