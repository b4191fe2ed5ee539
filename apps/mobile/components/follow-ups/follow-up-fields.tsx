import { type BranchLabel, PRIORITIES } from "@jawla/domain"
import type { ReactNode } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { FollowUpLabels, FollowUpValues } from "@/components/follow-ups/follow-up-form"
import { BranchField } from "@/components/pickers/branch-field"
import { PersonField } from "@/components/pickers/person-field"
import { ChoiceField } from "@/components/ui/choice-field"
import { DateField } from "@/components/ui/date-field"
import { TextField } from "@/components/ui/text-field"
import { useFormat } from "@/context/format"

interface FollowUpFieldsProps {
  /** A branch that is known here is settled, and is not asked for. */
  known?: Partial<FollowUpLabels>
  /** The assignee and the due date may be left out. */
  planOptional?: boolean
  onPickBranch?: (branch: BranchLabel) => void
  /** More fields, after the title. */
  children?: ReactNode
}

export function FollowUpFields({
  known,
  planOptional,
  onPickBranch,
  children,
}: FollowUpFieldsProps) {
  const { t } = useTranslation()
  const { today } = useFormat()
  const { control } = useFormContext<FollowUpValues>()
  const branchId = useWatch({ control, name: "branch_id" })
  return (
    <>
      {!known?.branch && (
        <BranchField
          control={control}
          name="branch_id"
          label={t("followUps.fields.branch")}
          onPick={onPickBranch}
        />
      )}
      <TextField control={control} name="title" label={t("followUps.fields.title")} />
      {children}
      <PersonField
        control={control}
        name="assignee_id"
        label={t("followUps.fields.assignee")}
        optional={planOptional}
        branchId={branchId}
        known={known?.assignee}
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
        optional={planOptional}
        min={today}
      />
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t("followUps.fields.description")}
        optional
      />
    </>
  )
}
