export const lightPalette = {
  background: "#FBF7F4",
  surface: "#FFFFFF",
  surfaceAlt: "#F5EDE9",
  border: "#E7DCD7",
  controlBorder: "#94868A",
  text: "#2B2224",
  textMuted: "#66585B",
  textFaint: "#75676A",
  primary: "#83384A",
  onPrimary: "#FFFFFF",
  primaryMuted: "#F7E0E3",
  accent: "#D08691",
  success: "#14713A",
  successMuted: "#E5F5EA",
  warning: "#8F4508",
  warningMuted: "#FDF0E0",
  danger: "#B9212B",
  dangerMuted: "#FDEBEB",
  onDanger: "#FFFFFF",
  skeleton: "#EFE5E0",
  scrim: "rgba(28,18,19,0.45)",
};

export type Colors = typeof lightPalette;
export type ColorName = keyof Colors;

export const darkPalette: Colors = {
  background: "#1A1413",
  surface: "#261E1C",
  surfaceAlt: "#332926",
  border: "#433633",
  controlBorder: "#8C7B77",
  text: "#F7EEEA",
  textMuted: "#CDBDB8",
  textFaint: "#B3A29D",
  primary: "#F0AAB6",
  onPrimary: "#3A1420",
  primaryMuted: "#48282F",
  accent: "#B9707C",
  success: "#82D6A0",
  successMuted: "#1D3526",
  warning: "#F3BD7C",
  warningMuted: "#3E2C17",
  danger: "#FF9F9C",
  dangerMuted: "#472120",
  onDanger: "#3D0B0D",
  skeleton: "#332926",
  scrim: "rgba(0,0,0,0.6)",
};

/** Colours over video, which are the same in both themes. */
export const mediaColors = {
  text: "#FFFFFF",
  background: "#1A1413",
  control: "rgba(26,20,19,0.76)",
  hangUp: "#D12F39",
};

export interface Tint {
  solid: string;
  muted: string;
}

export const hueTints = {
  light: {
    teal: { solid: "#0F6B6B", muted: "#DFF2F0" },
    pink: { solid: "#A3336B", muted: "#FBE6F0" },
    orange: { solid: "#A2470F", muted: "#FDEBDC" },
    blue: { solid: "#2D5CA3", muted: "#E5EEFB" },
    olive: { solid: "#4F6A16", muted: "#ECF3D9" },
    purple: { solid: "#66499E", muted: "#EEE9F9" },
  },
  dark: {
    teal: { solid: "#7FD3CC", muted: "#1C3634" },
    pink: { solid: "#F3A6CB", muted: "#432536" },
    orange: { solid: "#F7B584", muted: "#432B1A" },
    blue: { solid: "#A2C3F5", muted: "#232F45" },
    olive: { solid: "#BDD686", muted: "#2D351B" },
    purple: { solid: "#C9B7F2", muted: "#342B48" },
  },
};

export const categoryIcons = {
  cleaning: "sparkles",
  childcare: "happy",
  cooking: "restaurant",
  laundry: "shirt",
  shopping: "basket",
  other: "apps",
} as const;

export const categoryTones = {
  cleaning: "teal",
  childcare: "pink",
  cooking: "orange",
  laundry: "blue",
  shopping: "olive",
  other: "purple",
} as const;
