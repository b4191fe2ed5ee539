import { replaceEqualDeep } from "@tanstack/react-query"
import { useEffect, useRef } from "react"
import { useLanguage } from "@/context/language"
import { haptics } from "@/lib/haptics"
import { useEditorStore } from "@/screens/templates/editor/editor-context"
import { faultsOf, type Purpose } from "@/screens/templates/editor/faults"

// The whole draft is checked again, so that waits for a pause in the typing.
const PAUSE_MS = 300

export function useFaultCheck() {
  const store = useEditorStore()
  const { locale } = useLanguage()
  const lastPurpose = useRef<Purpose>("save")

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const checkAgain = () =>
      store.setState(({ draft, faults }) => ({
        faults: replaceEqualDeep(faults, faultsOf(draft, lastPurpose.current, locale)),
      }))
    const unsubscribe = store.subscribe(({ draft, faults }, before) => {
      if (draft === before.draft || faults.length === 0) return
      clearTimeout(timer)
      timer = setTimeout(checkAgain, PAUSE_MS)
    })
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }, [store, locale])

  /** Whether the draft is fit for the purpose. If not, marks every fault and opens the first. */
  return (asked?: Purpose): boolean => {
    const purpose = asked ?? lastPurpose.current
    lastPurpose.current = purpose
    const faults = faultsOf(store.getState().draft, purpose, locale)
    store.setState({ faults })
    const [first] = faults
    if (!first) return true
    store.setState({ sectionId: first.sectionId, criterionId: first.criterionId, focus: first })
    haptics.error()
    return false
  }
}
