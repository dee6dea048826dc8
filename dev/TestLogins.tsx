import { useAdapters } from "mobile/src/adapters";
import { useSession } from "mobile/src/auth/useSession";
import { Button } from "mobile/src/components/Button";
import { ListGroup, ListRow } from "mobile/src/components/List";
import { Notice } from "mobile/src/components/Notice";
import { Sheet } from "mobile/src/components/Sheet";
import { useState } from "react";

const LOGINS_BY_ROLE = {
  Families: {
    Emma: "Subscriber with chats, an offer and a hire",
    Claire: "Free tier, 3 views left",
    Wei: "No free views left",
  },
  Helpers: {
    Mali: "Approved, negotiating with Emma",
    Champa: "Hired by Emma",
    Kham: "Waiting for review",
    Nilar: "Rejected",
  },
  Staff: { Admin: "Reviews, reports and users" },
};

export function TestLogins() {
  const { httpClient } = useAdapters();
  const { signIn } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function signInAs(name: string) {
    httpClient.post("/dev/logins", { username: name.toLowerCase() }).then(
      ({ data }) => signIn(data),
      () => setHasFailed(true),
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="flask-outline"
        label="Test logins"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title="Test logins"
        subtitle="To sign up instead, read the emailed code in the terminal."
        onClose={() => setIsOpen(false)}
      >
        {hasFailed && (
          <Notice tone="danger" message="The development server refused or is not running." />
        )}
        {Object.entries(LOGINS_BY_ROLE).map(([role, logins]) => (
          <ListGroup key={role} title={role}>
            {Object.entries(logins).map(([name, description]) => (
              <ListRow
                key={name}
                label={name}
                description={description}
                onPress={() => signInAs(name)}
              />
            ))}
          </ListGroup>
        ))}
      </Sheet>
    </>
  );
}
