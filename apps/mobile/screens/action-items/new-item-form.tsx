import {
  cutAtWord,
  LIMITS,
  type NewActionItem,
  newActionItemSchema,
  suggestedDueDate,
} from "@jawla/domain"
import { useEffect, useRef, useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { FindingCard, type FindingView } from "@/components/follow-ups/finding-card"
import type { FollowUpLabels } from "@/components/follow-ups/follow-up-fields"
import { FollowUpForm, unnamed } from "@/components/follow-ups/follow-up-form"
import { useFormat } from "@/context/format"
import { useServices } from "@/context/services"
import { useActionItemActions } from "@/hooks/use-action-items"
import { useDraftForm } from "@/hooks/use-draft-form"
import { useSuggestedAssigneeId, useSuggestedBranchId } from "@/hooks/use-follow-up-suggestions"
import { useBranchLabel } from "@/hooks/use-labels"
import type { VisitView } from "@/services/sync/views/types"

interface NewItemFormProps {
  branchId?: string
  visit?: VisitView
  finding?: FindingView
  /** The finding never reached its visit, so the item takes over its observation and photos. */
  fromLateWork?: boolean
}

/** From a criterion, every field is filled in, so that raising the item takes one tap. */
export function NewItemForm({ branchId, visit, finding, fromLateWork }: NewItemFormProps) {
  const { t } = useTranslation()
  const { today, localized } = useFormat()
  const { create } = useActionItemActions()
  const [id] = useState(useServices().newId)
  const firstBranchId = useSuggestedBranchId(visit?.branch_id ?? branchId)
  const firstManagerId = useSuggestedAssigneeId(useBranchLabel(firstBranchId, visit?.branch))

  const form = useDraftForm({
    name: ["action-item-new", visit?.id ?? branchId, finding?.criterion.id]
      .filter(Boolean)
      .join("-"),
    schema: newActionItemSchema,
    defaultValues: {
      id,
      branch_id: firstBranchId,
      visit_id: visit?.id ?? null,
      criterion_id: finding?.criterion.id ?? null,
      title: finding ? cutAtWord(localized(finding.criterion, "text"), LIMITS.titleLength) : "",
      description: (fromLateWork && finding?.observation) || "",
      assignee_id: firstManagerId,
      priority: "medium",
      due_date: suggestedDueDate("medium", today),
    },
  })
  const { control, getValues, setValue, subscribe } = form
  const branch = useBranchLabel(useWatch({ control, name: "branch_id" }), visit?.branch)
  const managerId = useSuggestedAssigneeId(branch)
  const suggestedId = useRef(managerId)

  // A suggestion follows what it was made from, until the user chooses something else.
  useEffect(() => {
    if (managerId === suggestedId.current) return
    const follows = ["", suggestedId.current].includes(getValues("assignee_id"))
    suggestedId.current = managerId
    if (follows) setValue("assignee_id", managerId, { shouldValidate: managerId !== "" })
  }, [getValues, managerId, setValue])

  useEffect(() => {
    let { priority } = getValues()
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const follows = name === "priority" && values.due_date === suggestedDueDate(priority, today)
        priority = values.priority
        if (follows) setValue("due_date", suggestedDueDate(priority, today))
      },
    })
  }, [getValues, setValue, subscribe, today])

  async function save(item: NewActionItem, labels: FollowUpLabels) {
    if (!labels.assignee) throw unnamed("assignee_id")
    await create(item, { ...labels, assignee: labels.assignee }, { fromLateWork })
  }

  return (
    <FollowUpForm
      form={form}
      type="action_item"
      title={t("actionItems.new")}
      known={visit}
      withPhotos={!fromLateWork}
      savedMessage={t("actionItems.raised")}
      onSave={save}
    >
      {finding && <FindingCard finding={finding} />}
    </FollowUpForm>
  )
}
