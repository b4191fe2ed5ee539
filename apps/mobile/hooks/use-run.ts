import type { TemplateDetail } from "@jawla/domain"
import { createContext, use, useEffect, useState } from "react"
import { useStore } from "zustand"
import { type Progress, type ProgressTracker, trackProgress } from "@/services/assessment/progress"
import { type Bookmark, createWalk, type Place, type Walk } from "@/services/assessment/walk"
import { type AnswerSheet, useAnswerSheet } from "./use-answers"

/** One sitting in the runner. It never changes: each part follows just the slice that it draws. */
interface Run {
  visitId: string
  template: TemplateDetail
  sheet: AnswerSheet
  progress: ProgressTracker
  walk: Walk
}

export const RunContext = createContext<Run | null>(null)

export function useNewRun(visitId: string, template: TemplateDetail, start: Bookmark): Run {
  const sheet = useAnswerSheet(visitId)
  const [run] = useState(() => {
    const progress = trackProgress(template, sheet)
    return { visitId, template, sheet, progress, walk: createWalk(template, progress, start) }
  })
  useEffect(() => run.progress.follow(), [run])
  return run
}

export function useRun(): Run {
  const run = use(RunContext)
  if (!run) throw new Error("useRun needs a RunContext above it")
  return run
}

export function usePlace<Slice>(select: (place: Place) => Slice): Slice {
  return useStore(useRun().walk.store, select)
}

export function useProgress<Slice>(select: (progress: Progress) => Slice): Slice {
  return useStore(useRun().progress.store, select)
}
