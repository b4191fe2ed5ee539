import { actionItemWorkflow, criteriaOf, type Criterion } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { EditGate } from "@/components/follow-ups/edit-gate"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { useActionItem } from "@/hooks/use-action-items"
import { useAnswer, useLateWork } from "@/hooks/use-answers"
import { usePhotos } from "@/hooks/use-photos"
import { useVisit } from "@/hooks/use-visits"
import type { ScreenProps } from "@/lib/routes"
import { EditItemForm } from "@/screens/action-items/edit-item-form"
import { NewItemForm } from "@/screens/action-items/new-item-form"
import type { VisitView } from "@/services/sync/views/types"

export function ActionItemFormScreen({ route }: ScreenProps<"ActionItemForm">) {
  const { id, visitId, criterionId, late, branchId } = route.params ?? {}
  if (id) return <Editing id={id} />
  if (visitId) return <FromVisit visitId={visitId} criterionId={criterionId} late={late} />
  return <NewItemForm branchId={branchId} />
}

function Editing({ id }: { id: string }) {
  const query = useActionItem(id)
  return (
    <EditGate query={query} workflow={actionItemWorkflow}>
      {(item) => <EditItemForm item={item} />}
    </EditGate>
  )
}

interface FromVisitProps {
  visitId: string
  criterionId?: string
  late?: boolean
}

function FromVisit({ visitId, criterionId, late }: FromVisitProps) {
  const { t } = useTranslation()
  const query = useVisit(visitId)
  return (
    <WhenLoaded title={t("actionItems.new")} query={query}>
      {({ visit, template }) => {
        const criterion = criteriaOf(template).find(({ id }) => id === criterionId)
        if (!criterion) return <NewItemForm visit={visit} />
        return <FromCriterion visit={visit} criterion={criterion} late={late} />
      }}
    </WhenLoaded>
  )
}

interface FromCriterionProps {
  visit: VisitView
  criterion: Criterion
  late?: boolean
}

function FromCriterion({ visit, criterion, late }: FromCriterionProps) {
  const answer = useAnswer(visit.id, criterion.id)
  const { photos } = usePhotos({ type: "answer", visit_id: visit.id, criterion_id: criterion.id })
  const lateWork = useLateWork(visit.id).find((work) => late && work.criterion_id === criterion.id)
  return (
    <NewItemForm
      visit={visit}
      finding={{ criterion, ...(lateWork ?? { ...answer, photos }) }}
      fromLateWork={lateWork !== undefined}
    />
  )
}
