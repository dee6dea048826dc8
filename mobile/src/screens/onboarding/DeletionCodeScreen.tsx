import { useAdapters } from "../../adapters";
import { authApi } from "../../api/auth";
import { useSession } from "../../auth/useSession";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { createJsonStorage } from "../../offline/jsonStorage";
import { CodeStep } from "./CodeStep";

export function DeletionCodeScreen({ navigation, route }: SignedOutScreenProps<"DeletionCode">) {
  const { sentCode } = route.params;
  const { storage } = useAdapters();
  const { endSession } = useSession();
  const [confirmDeletion] = authApi.useConfirmDeletionMutation();

  async function deleteAccount(code: string) {
    const { userId } = await confirmDeletion({ email: sentCode.email, code }).unwrap();
    if (userId) {
      // The forced sign-out kept this user's outbox and drafts.
      const userStorage = createJsonStorage(storage, userId);
      await userStorage.remove(await userStorage.listNames(""));
    }
    await endSession("deleted");
  }

  return (
    <CodeStep
      purpose="deletion"
      sentCode={sentCode}
      onResent={(newCode) => navigation.setParams({ sentCode: newCode })}
      onSubmit={deleteAccount}
    />
  );
}
