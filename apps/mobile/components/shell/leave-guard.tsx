import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { useState } from "react"
import { DiscardDialog } from "@/components/ui/discard-dialog"
import { useStack } from "@/hooks/use-stack"

interface LeaveGuardProps {
  unsaved: boolean
  /** Asked at the moment of leaving: a save that closes its own screen needs no question. */
  isSaving?: () => boolean
  onDiscard: () => void
}

/** Asks before any way out of the screen (Back, a swipe, the menu) drops what was entered. */
export function LeaveGuard({ unsaved, isSaving, onDiscard }: LeaveGuardProps) {
  const stack = useStack()
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null)

  usePreventRemove(unsaved, ({ data }) => {
    if (isSaving?.()) stack.dispatch(data.action)
    else setWayOut(data.action)
  })

  function leave() {
    onDiscard()
    if (wayOut) stack.dispatch(wayOut)
  }

  return <DiscardDialog open={wayOut !== null} onConfirm={leave} onClose={() => setWayOut(null)} />
}
