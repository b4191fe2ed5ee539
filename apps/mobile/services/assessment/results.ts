import { criteriaOf, isFailure, scoreOf, type TemplateDetail } from "@jawla/domain"
import type { AnswerWithPhotosView, VisitView } from "@/services/sync/views/types"

export type Results = ReturnType<typeof resultsOf>

/** What a visit's answers add up to. Once it is completed, its own score stands. */
export function resultsOf(
  visit: Pick<VisitView, "status" | "score">,
  template: TemplateDetail,
  answers: Record<string, AnswerWithPhotosView>,
) {
  const criteria = criteriaOf(template)
  const given = Object.values(answers)
  const verdictOf = (id: string) => answers[id]
  return {
    score: visit.status === "completed" ? visit.score : scoreOf(criteria, verdictOf),
    sections: template.sections.map((section) => ({
      section,
      score: scoreOf(section.criteria, verdictOf),
    })),
    failures: criteria.filter((each) => isFailure(each, answers[each.id], template.pass_threshold)),
    notApplicable: given.filter(({ value }) => value === "na").length,
    photos: given.reduce((count, { photos }) => count + photos.length, 0),
  }
}
