import {
  type Criterion,
  criteriaOf,
  gapOf,
  isAnswered,
  isFailure,
  scoreOf,
  type TemplateDetail,
  type Verdict,
} from "@jawla/domain"
import { createStore } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"

const AFTER_THE_TAP_MS = 100

export interface AnswerSource {
  answerOf(criterionId: string): Verdict
  photoCount(criterionId: string): number
  subscribe(listener: (criterionId: string) => void): () => void
}

/** What a criterion lacks before the visit can be submitted. */
export type Lack = "answer" | "photo" | "both"

export interface Tally {
  total: number
  answered: number
  failed: number
  gaps: number
}

export interface Progress extends Tally {
  score: number | null
  sections: Tally[]
  lacks: Map<string, Lack>
}

function readStanding(criterion: Criterion, answers: AnswerSource) {
  const { value, rating } = answers.answerOf(criterion.id)
  const hasPhoto = criterion.photo_required && answers.photoCount(criterion.id) > 0
  const gap = gapOf(criterion, { value, rating }, hasPhoto)
  const lack: Lack | null =
    gap && (gap.needs_photo ? (gap.needs_answer ? "both" : "photo") : "answer")
  return { value, rating, lack }
}

export type ProgressTracker = ReturnType<typeof trackProgress>

/** A tap reads its own criterion again. The totals follow once that tap has been drawn. */
export function trackProgress(template: TemplateDetail, answers: AnswerSource) {
  const criteria = criteriaOf(template)
  const criteriaById = new Map(criteria.map((criterion) => [criterion.id, criterion]))
  const standings = new Map(criteria.map((each) => [each.id, readStanding(each, answers)]))

  function tally(group: Criterion[]): Tally {
    const counts = { total: group.length, answered: 0, failed: 0, gaps: 0 }
    for (const criterion of group) {
      const standing = standings.get(criterion.id)
      if (isAnswered(standing)) counts.answered++
      if (isFailure(criterion, standing, template.pass_threshold)) counts.failed++
      if (standing?.lack) counts.gaps++
    }
    return counts
  }

  function count(): Progress {
    const lacks = new Map<string, Lack>()
    for (const [id, { lack }] of standings) if (lack) lacks.set(id, lack)
    return {
      ...tally(criteria),
      score: scoreOf(criteria, (id) => standings.get(id)),
      sections: template.sections.map((section) => tally(section.criteria)),
      lacks,
    }
  }

  const store = createStore(count)
  const recount = () => store.setState(count())
  let timer: ReturnType<typeof setTimeout> | undefined

  function reread(id: string) {
    const criterion = criteriaById.get(id)
    const standing = criterion && readStanding(criterion, answers)
    if (!standing || shallow(standing, standings.get(id))) return
    standings.set(id, standing)
    clearTimeout(timer)
    timer = setTimeout(recount, AFTER_THE_TAP_MS)
  }

  const isGap = ({ id }: Criterion) => Boolean(standings.get(id)?.lack)

  return {
    store,
    recount,
    isGap,
    /** Unanswered, or answered without the photo that it requires. */
    isUnfinished: (criterion: Criterion) =>
      isGap(criterion) || !isAnswered(standings.get(criterion.id)),

    /** Keeps up with the answers until the returned function is called. */
    follow() {
      criteria.forEach(({ id }) => reread(id))
      return answers.subscribe(reread)
    },
  }
}
