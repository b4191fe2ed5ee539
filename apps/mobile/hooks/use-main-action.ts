import { useWorkspace } from "@/context/session"
import { haptics } from "@/lib/haptics"
import { usePlace, useProgress, useRun } from "./use-run"
import { useStack } from "./use-stack"

/** What the button under the inspector's thumb does now. */
export function useMainAction(): "next_section" | "next_gap" | "submit" {
  const { template } = useRun()
  const guided = usePlace((place) => place.guided)
  const atEnd = usePlace((place) => place.section === template.sections.length - 1)
  const hasGaps = useProgress(({ gaps }) => gaps > 0)
  const allAnswered = useProgress(({ answered, total }) => answered === total)

  if (guided) return hasGaps ? "next_gap" : "submit"
  return atEnd || (allAnswered && !hasGaps) ? "submit" : "next_section"
}

/** The runner's Submit: it leads to the first gap, or opens the summary when there is none. */
export function useSubmitRun() {
  const stack = useStack()
  const { intake } = useWorkspace()
  const { visitId, walk } = useRun()

  return async () => {
    // A photo that is still being compressed is not missing.
    await intake.settled()
    if (walk.goToFirstGap()) haptics.error()
    else stack.navigate("Summary", { id: visitId })
  }
}
