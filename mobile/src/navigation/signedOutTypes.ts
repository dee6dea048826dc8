import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Credentials, SignUp } from "../api/auth";

/** `credentials` is present when the user proved an identity that has no account yet. */
export type SignedOutParamList = {
  Welcome: undefined;
  ChatLanguage: Pick<SignUp, "role"> & { credentials?: Credentials };
  Terms: Pick<SignUp, "role" | "chatLang"> & { credentials?: Credentials };
  Email: { signUp?: SignUp };
  Code: { email: string; signUp?: SignUp; googleIdToken?: string };
  NoAccount: { credentials: Credentials };
  Suspended: undefined;
  DeletionRequest: undefined;
  DeletionCode: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList = keyof SignedOutParamList> =
  NativeStackScreenProps<SignedOutParamList, Name>;
