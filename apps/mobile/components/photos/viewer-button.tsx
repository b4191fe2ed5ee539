import type { ComponentProps } from "react"
import { IconButton } from "@/components/ui/icon-button"

/** White on black in either colour scheme. */
export function ViewerButton(props: ComponentProps<typeof IconButton>) {
  return (
    <IconButton {...props} className="bg-white/15 active:bg-white/30" iconClassName="text-white" />
  )
}
