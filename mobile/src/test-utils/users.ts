import type { Me, Schemas, UserSummary } from "../api/types";

export function buildAdmin(overrides: Partial<Me> = {}): Me {
  return {
    id: "admin-1",
    role: "admin",
    email: "user@waijai.test",
    uiLang: "en",
    chatLang: "en",
    pushEnabled: true,
    notifyMessages: true,
    notifyTasks: true,
    notifyMatches: true,
    notifyByMail: true,
    createdAt: "2027-01-01T00:00:00Z",
    family: null,
    helper: null,
    ...overrides,
  };
}

export function buildFamily(family: Partial<Schemas["FamilyAccount"]> = {}): Me {
  return buildAdmin({
    id: "family-1",
    role: "family",
    family: {
      displayName: "Emma",
      district: "1039",
      householdNote: "",
      entitlement: "subscriber",
      freeViewsLeft: 5,
      ...family,
    },
  });
}

export function buildHelper(helper: Partial<Schemas["HelperAccount"]> = {}): Me {
  return buildAdmin({
    id: "helper-1",
    role: "helper",
    chatLang: "th",
    helper: {
      displayName: "Mali",
      posterUrl: null,
      verifyStatus: "approved",
      isPaused: false,
      ...helper,
    },
  });
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: "helper-1",
    role: "helper",
    displayName: "Mali",
    posterUrl: null,
    chatLang: "th",
    isVerified: true,
    isDeleted: false,
    ...overrides,
  };
}

export function buildAdminUser(
  overrides: Partial<Schemas["AdminUserResponse"]> = {},
): Schemas["AdminUserResponse"] {
  return {
    user: buildUserSummary(),
    email: null,
    status: "active",
    suspensionSource: null,
    suspensionReason: null,
    recovery: null,
    counts: { notes: 0, hires: 0, jobPosts: 0, reviewDecisions: 0 },
    verifyStatus: null,
    access: null,
    workPermitExpiresOn: null,
    createdAt: "2025-01-01T00:00:00Z",
    lastActiveAt: "2025-01-02T00:00:00Z",
    ...overrides,
  };
}
