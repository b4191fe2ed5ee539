// The one source of design tokens. Tailwind reads it in Node, so it imports nothing.

const light = {
  background: "#ffffff",
  card: "#ffffff",
  foreground: "#0a0a0a",
  "muted-foreground": "#666666",
  muted: "#f5f5f5",
  border: "#e5e5e5",
  primary: "#171717",
  "primary-foreground": "#fafafa",
  success: "#166534",
  warning: "#92400e",
  info: "#1d4ed8",
  danger: "#b91c1c",
  scrim: "#00000080",
  // Photos are shown on black, and marked in white, in either scheme.
  black: "#000000",
  white: "#ffffff",
}

export type Palette = typeof light

const dark: Palette = {
  ...light,
  background: "#121212",
  card: "#1c1c1c",
  foreground: "#fafafa",
  "muted-foreground": "#999999",
  muted: "#2a2a2a",
  border: "#ffffff26",
  primary: "#f5f5f5",
  "primary-foreground": "#171717",
  success: "#22c55e",
  warning: "#f59e0b",
  info: "#60a5fa",
  danger: "#f87171",
  scrim: "#000000b3",
}

export const PALETTES = { light, dark }

/** One family per weight: Android drops a font loaded at run time when asked to embolden it. */
export const FONTS = {
  normal: "IBMPlexSansArabic_400Regular",
  medium: "IBMPlexSansArabic_500Medium",
  semibold: "IBMPlexSansArabic_600SemiBold",
  icon: "feather",
} as const

export const RADII = { control: 14, sheet: 24 } as const

/** The window widths from which each layout applies. */
export const BREAKPOINTS = { medium: 600, twoPanes: 768, expanded: 1024 } as const

export const WIDTHS = { form: 560, page: 1120, rail: 88, drawer: 264 } as const
