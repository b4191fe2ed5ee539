import { answerId, type AnswerValue, criteriaOf, type VisitDetail } from "@jawla/domain"
import type { Outline } from "../../support/bodies"
import type { Organization } from "../../support/organization"

/** Through the API: branch B-01, its manager, and today's visit to it by an inspector. */
export async function planVisit(org: Organization, outline?: Outline) {
  const [inspector, manager, template] = await Promise.all([
    org.addMember("inspector", { display_name: "Omar Khalid" }),
    org.addMember("branch_manager", { display_name: "Layla Hassan" }),
    org.addTemplate(outline),
  ])
  const branch = await org.addBranch({ code: "B-01", manager_id: manager.id })
  const visit = await org.addVisit({ branch, template, inspector })
  const criteria: any[] = criteriaOf(template)
  const readVisit = (): Promise<VisitDetail> => manager.api.get(`/visits/${visit.id}`)

  return {
    inspector,
    manager,
    branch,
    template,
    criteria,
    visit,
    readVisit,

    /** The files that the server holds for the visit. */
    async readPhotos(): Promise<Buffer[]> {
      const photos = (await readVisit()).answers.flatMap((answer) => answer.photos)
      return Promise.all(photos.map(({ id }) => manager.api.get(`/photos/${id}`)))
    },

    /** Another visit, done and submitted at that time. */
    async addCompletedVisit(values: AnswerValue[], at: string) {
      const { id } = await org.addVisit({ branch, template, inspector })
      const answers = criteria.map((criterion, index) => ({
        id: answerId(id, criterion.id),
        criterion_id: criterion.id,
        value: values[index],
        updated_at: at,
      }))
      await inspector.api.patch(`/visits/${id}`, { status: "in_progress", started_at: at })
      await inspector.api.post(`/visits/${id}/submit`, { completed_at: at, answers })
    },
  }
}
