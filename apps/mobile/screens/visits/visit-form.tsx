import {
  newVisitSchema,
  type NewVisit,
  type Visit,
  visitAbilities,
  visitChangeSchema,
} from "@jawla/domain"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BranchField } from "@/components/pickers/branch-field"
import { PersonField } from "@/components/pickers/person-field"
import { TemplateField } from "@/components/pickers/template-field"
import { FormScreen } from "@/components/shell/form-screen"
import { DateField } from "@/components/ui/date-field"
import { TextField } from "@/components/ui/text-field"
import { toast } from "@/components/ui/toast"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useRecordForm } from "@/hooks/use-record-form"
import { useChangeVisit, useScheduleVisit } from "@/hooks/use-schedule"

interface VisitFormProps {
  /** The visit to edit. Without one, the form schedules a new visit. */
  visit?: Visit
  branchId?: string
}

export function VisitForm({ visit, branchId = "" }: VisitFormProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const may = visitAbilities(useProfile(), visit ?? { status: "scheduled" })
  const { form, save } = useRecordForm({
    name: "visit",
    schema: newVisitSchema,
    record: visit,
    blank: { branch_id: branchId, template_id: "", inspector_id: "", planned_date: "", notes: "" },
    create: useScheduleVisit(),
    changeSchema: visitChangeSchema,
    change: useChangeVisit(),
    fieldOf: {
      branch_inactive: "branch_id",
      template_not_published: "template_id",
      user_inactive: "inspector_id",
      not_an_inspector: "inspector_id",
      date_in_past: "planned_date",
    },
  })
  const { control } = form
  const chosenBranchId = useWatch({ control, name: "branch_id" })

  async function submit(values: NewVisit) {
    await save(values)
    toast(t(visit ? "visits.saved" : "visits.schedule.done"))
    const fromList = stack.getState().routes.at(-2)?.name === "Visits"
    if (visit || !fromList) return stack.goBack()
    // The list drops any tab or filter that would hide the new visit.
    stack.popTo("Visits", { tab: "upcoming", ...(branchId === values.branch_id && { branchId }) })
  }

  const editTitle = t(may.reassign ? "visits.edit" : "visits.editNotes")
  return (
    <FormScreen
      needsConnection
      form={form}
      title={visit ? editTitle : t("visits.schedule.action")}
      subtitle={visit && format.localized(visit.branch, "name")}
      submitLabel={t(visit ? "common.save" : "visits.schedule.submit")}
      onSubmit={submit}
    >
      {!visit && (
        <>
          <BranchField control={control} name="branch_id" label={t("visits.fields.branch")} />
          <TemplateField control={control} name="template_id" label={t("visits.fields.template")} />
        </>
      )}
      {may.reassign && (
        <PersonField
          control={control}
          name="inspector_id"
          label={t("visits.fields.inspector")}
          hint={visit?.status === "in_progress" ? t("visits.answersStay") : undefined}
          role="inspector"
          branchId={chosenBranchId}
          known={visit?.inspector}
        />
      )}
      {may.reschedule && (
        <DateField
          control={control}
          name="planned_date"
          label={t("visits.fields.plannedDate")}
          min={format.today}
        />
      )}
      <TextField
        optional
        control={control}
        name="notes"
        kind="multiline"
        label={t("visits.fields.notes")}
        hint={t("visits.notesHint")}
      />
    </FormScreen>
  )
}
