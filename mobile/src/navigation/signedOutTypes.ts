import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Credentials, SignUp } from "../api/auth";
import type { Schemas } from "../api/types";

export interface SentCode {
  email: string;
  sentTimeMs: number;
  /** `isNew` is false if no mail was sent just now, because an earlier code is still valid. */
  isNew: boolean;
}

/** `credentials` is present when the user proved an identity that has no account yet. */
export type SignedOutParamList = {
  Welcome: undefined;
  ChatLanguage: Pick<SignUp, "role"> & { credentials?: Credentials };
  Terms: Pick<SignUp, "role" | "chatLang"> & { credentials?: Credentials };
  Email: { email?: string; signUp?: SignUp };
  Code: { sentCode: SentCode; signUp?: SignUp; googleIdToken?: string };
  NoAccount: { credentials: Credentials };
  ExistingAccount: { result: Schemas["SignInResult"]; signUp: SignUp };
  Suspended: { hasAppealed: boolean } | undefined;
  Appeal: undefined;
  AppealRequest: undefined;
  AppealCode: { sentCode: SentCode };
  DeletionRequest: undefined;
  DeletionCode: { sentCode: SentCode };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList = keyof SignedOutParamList> =
  NativeStackScreenProps<SignedOutParamList, Name>;
