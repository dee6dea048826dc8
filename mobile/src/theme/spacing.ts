export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const touchTargets = { min: 44, regular: 48, large: 56 };
export const opacities = { pressed: 0.85, disabled: 0.55 };
export const shadows = {
  card: "0 2px 8px rgba(43,34,36,0.04)",
  raised: "0 6px 18px rgba(43,34,36,0.12)",
};

/** Centres content and caps its width on tablets. */
export const contentColumn = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;
