import { replaceEqualDeep } from "@tanstack/react-query"
import { useState, useSyncExternalStore } from "react"
import { useWorkspace } from "@/context/session"
import type { Workspace } from "@/services/account/workspace"
import type { Topic } from "@/services/sync/state/signals"

function createSteadier<Value>() {
  let last: Value | undefined
  return (next: Value) => (last = replaceEqualDeep(last, next))
}

/**
 * Reads from the device's data, and again whenever one of the topics changes. Whatever is equal
 * keeps its identity, so only what differs is redrawn.
 */
export function useLive<Value>(topics: Topic[], read: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace()
  const [steady] = useState(() => createSteadier<Value>())

  function subscribe(onChange: () => void) {
    const undos = topics.map((topic) => workspace.signals.on(topic, onChange))
    return () => undos.forEach((undo) => undo())
  }

  return useSyncExternalStore(subscribe, () => steady(read(workspace)))
}
