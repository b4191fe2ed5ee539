import { type Criterion, criteriaOf, type TemplateDetail } from "@jawla/domain"
import { createStore } from "zustand/vanilla"
import type { ProgressTracker } from "./progress"

/** Where the inspector is in the checklist. */
export interface Place {
  section: number
  /** Settled when the section opens, so that no criterion leaves from under the thumb. */
  criteria: Criterion[]
  /** Counts the moves, after each of which the chosen criterion is brought into view. */
  moves: number
  /** The criterion last touched or led to. */
  chosenId: string | undefined
  /** Whether the chosen criterion's observation is open for typing. */
  writing: boolean
  unansweredOnly: boolean
  /** A Submit was blocked, so the gaps are marked and the main action leads through them. */
  guided: boolean
}

export interface Bookmark extends Pick<Place, "unansweredOnly" | "guided"> {
  criterionId: string | null
}

export type Walk = ReturnType<typeof createWalk>

/** The ways to move through a checklist: by section, to a criterion, and from gap to gap. */
export function createWalk(template: TemplateDetail, progress: ProgressTracker, start: Bookmark) {
  let moves = 0
  const all = criteriaOf(template)
  const criteriaIn = (section: number) => template.sections[section]?.criteria ?? []

  function sectionOf(criterionId: string | null) {
    const holdsIt = ({ id }: Criterion) => id === criterionId
    return Math.max(
      0,
      template.sections.findIndex(({ criteria }) => criteria.some(holdsIt)),
    )
  }

  function page(section: number, unansweredOnly: boolean, criterionId?: string | null) {
    const criteria = criteriaIn(section).filter(
      (each) => !unansweredOnly || each.id === criterionId || progress.isUnfinished(each),
    )
    const chosenId = (criteria.find(({ id }) => id === criterionId) ?? criteria[0])?.id
    return { section, criteria, moves: ++moves, chosenId, writing: false, unansweredOnly }
  }

  const store = createStore<Place>(() => ({
    ...page(sectionOf(start.criterionId), start.unansweredOnly, start.criterionId),
    guided: start.guided,
  }))
  const { getState: place, setState: move } = store

  const openSection = (section: number) => move(page(section, place().unansweredOnly))
  const goTo = (id: string) => move(page(sectionOf(id), place().unansweredOnly, id))

  /** Goes round from the criterion at this position. False when there is no gap to go to. */
  function goToGapFrom(position: number): boolean {
    const gap = all.slice(position).find(progress.isGap) ?? all.find(progress.isGap)
    progress.recount()
    move({ guided: gap !== undefined })
    if (gap) goTo(gap.id)
    return gap !== undefined
  }

  return {
    store,
    openSection,
    goToFirstGap: () => goToGapFrom(0),
    goToNextGap: () => goToGapFrom(all.findIndex(({ id }) => id === place().chosenId) + 1),
    stopGuiding: () => move({ guided: false }),

    /** To the next or previous section. With the filter on, it passes over finished ones. */
    turn(step: 1 | -1) {
      const { section, unansweredOnly } = place()
      const isSkipped = (index: number) =>
        unansweredOnly && !criteriaIn(index).some(progress.isUnfinished)
      let next = section + step
      while (isSkipped(next) && template.sections[next + step]) next += step
      if (template.sections[next]) openSection(next)
    },

    showUnansweredOnly: (only: boolean) => move(page(place().section, only)),

    choose(chosenId: string) {
      if (chosenId !== place().chosenId) move({ chosenId, writing: false })
    },
    /** To the camera or a form, from which the keyboard should not come back by itself. */
    stepAway: (chosenId: string) => move({ chosenId, writing: false }),
    startWriting: (chosenId: string) => move({ chosenId, writing: true }),
    stopWriting: () => move({ writing: false }),
  }
}
