import { createContext, use } from "react"
import type { Formatter } from "@/lib/format"

export const FormatContext = createContext<Formatter | null>(null)

/** For signed-in screens, since it needs the organization's time zone. */
export function useFormat(): Formatter {
  const formatter = use(FormatContext)
  if (!formatter) throw new Error("useFormat needs a signed-in user")
  return formatter
}
