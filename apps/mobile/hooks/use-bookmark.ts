// A reload or a kill reopens the runner as it was left. Continue goes to the criterion last touched.
import { useEffect, useEffectEvent, useState } from "react"
import * as z from "zod"
import { useDrafts } from "@/context/drafts"
import type { Bookmark } from "@/services/assessment/walk"
import { useAnswerSheet } from "./use-answers"
import { useRun } from "./use-run"
import { useStack } from "./use-stack"

const keptSchema = z.object({
  criterionId: z.string().nullable(),
  unansweredOnly: z.boolean(),
  guided: z.boolean(),
  /** A tap writes no bookmark, so one is out of date if another criterion was touched since. */
  lastTouched: z.string().nullable(),
})

const draftName = (visitId: string) => `runner-${visitId}`

/** Undefined until it has been read. */
export function useOpeningBookmark(visitId: string): Bookmark | undefined {
  const drafts = useDrafts()
  const stack = useStack()
  const sheet = useAnswerSheet(visitId)
  const [bookmark, setBookmark] = useState<Bookmark>()

  const open = useEffectEvent((stored: unknown) => {
    const kept = keptSchema.safeParse(stored).data
    const lastTouched = sheet.lastTouched()
    const criterionId = kept?.lastTouched === lastTouched ? kept.criterionId : lastTouched
    setBookmark({ unansweredOnly: false, guided: false, ...kept, criterionId })
  })

  useEffect(() => {
    const name = draftName(visitId)
    void drafts.read(name).then((stored) => open(stored))
    return stack.addListener("beforeRemove", () => drafts.forget(name))
  }, [drafts, stack, visitId])

  return bookmark
}

export function useKeepBookmark() {
  const drafts = useDrafts()
  const stack = useStack()
  const { visitId, template, sheet, walk } = useRun()

  return (inView: string | undefined) => {
    if (!stack.isFocused()) return
    const { section, unansweredOnly, guided } = walk.store.getState()
    const criterionId = inView ?? template.sections[section]?.criteria[0]?.id ?? null
    const kept = { criterionId, unansweredOnly, guided, lastTouched: sheet.lastTouched() }
    drafts.keep(draftName(visitId), kept satisfies z.infer<typeof keptSchema>)
  }
}
