/** Colour is kept for status. */
export type StatusTone = "neutral" | "success" | "warning" | "info" | "danger"

export const TEXT_TONES = {
  default: "text-foreground",
  muted: "text-muted-foreground",
  /** On the main action's fill, or on a status colour at full strength. */
  inverse: "text-primary-foreground",
  neutral: "text-muted-foreground",
  success: "text-success",
  warning: "text-warning",
  info: "text-info",
  danger: "text-danger",
}
export type Tone = keyof typeof TEXT_TONES

export const WASHES: Record<StatusTone, string> = {
  neutral: "bg-muted-foreground/10",
  success: "bg-success/15",
  warning: "bg-warning/15",
  info: "bg-info/15",
  danger: "bg-danger/15",
}
