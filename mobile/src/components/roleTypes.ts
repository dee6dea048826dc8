export const ROLE_TYPE_ICONS = {
  nanny: { icon: "happy", tone: "pink" },
  maid: { icon: "sparkles", tone: "teal" },
  both: { icon: "home", tone: "orange" },
} as const;
