import {
  type BranchLabel,
  type Day,
  type FollowUpType,
  type PersonLabel,
  PRIORITIES,
  type Priority,
} from "@jawla/domain"
import type { ReactNode } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BranchField } from "@/components/pickers/branch-field"
import { PersonField } from "@/components/pickers/person-field"
import { ChoiceField } from "@/components/ui/choice-field"
import { DateField } from "@/components/ui/date-field"
import { TextField } from "@/components/ui/text-field"
import { useFormat } from "@/context/format"

/** What the forms of items and of requests have in common. */
export interface FollowUpValues {
  id: string
  branch_id: string
  title: string
  description?: string
  priority: Priority
  assignee_id?: string | null
  due_date?: Day | null
}

export interface FollowUpLabels {
  branch: BranchLabel
  assignee: PersonLabel | null
}

export interface FollowUpFieldsProps {
  type: FollowUpType
  /** From the record being edited, or the visit that an item is raised from. It settles the branch. */
  known?: Partial<FollowUpLabels>
  afterTitle?: ReactNode
  photos: ReactNode
}

export function FollowUpFields({ type, known, afterTitle, photos }: FollowUpFieldsProps) {
  const { t } = useTranslation()
  const { control } = useFormContext<FollowUpValues>()
  return (
    <>
      {!known?.branch && (
        <BranchField control={control} name="branch_id" label={t("followUps.fields.branch")} />
      )}
      <TextField control={control} name="title" kind="title" label={t("followUps.fields.title")} />
      {afterTitle}
      {type === "action_item" && <PlanFields assignee={known?.assignee} />}
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t("followUps.fields.description")}
        optional
      />
      {photos}
      {type === "request" && <PlanFields assignee={known?.assignee} optional />}
    </>
  )
}

interface PlanFieldsProps {
  assignee?: PersonLabel | null
  optional?: boolean
}

function PlanFields({ assignee, optional }: PlanFieldsProps) {
  const { t } = useTranslation()
  const { today } = useFormat()
  const { control } = useFormContext<FollowUpValues>()
  const branchId = useWatch({ control, name: "branch_id" })
  return (
    <>
      <PersonField
        control={control}
        name="assignee_id"
        label={t("followUps.fields.assignee")}
        optional={optional}
        branchId={branchId}
        known={assignee}
      />
      <ChoiceField
        control={control}
        name="priority"
        label={t("followUps.fields.priority")}
        options={PRIORITIES.map((value) => ({ value, label: t(`followUps.priorities.${value}`) }))}
      />
      <DateField
        control={control}
        name="due_date"
        label={t("followUps.fields.dueDate")}
        optional={optional}
        min={today}
      />
    </>
  )
}
