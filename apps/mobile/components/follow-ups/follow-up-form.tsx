import {
  type BranchLabel,
  type Day,
  fault,
  type FollowUpType,
  type PersonLabel,
  type Priority,
} from "@jawla/domain"
import type { ReactNode } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { OwnedPhotos } from "@/components/photos/owned-photos"
import { FormScreen } from "@/components/shell/form-screen"
import { Field } from "@/components/ui/field"
import { toast } from "@/components/ui/toast"
import { useFormat } from "@/context/format"
import type { DraftForm } from "@/hooks/use-draft-form"
import { useBranchLabel, usePersonLabel } from "@/hooks/use-labels"
import { usePhotos } from "@/hooks/use-photos"
import { useStack } from "@/hooks/use-stack"
import { AppError } from "@/services/api/app-error"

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

interface FollowUpFormProps<Values extends FollowUpValues, Output> {
  form: DraftForm<Values, Output>
  type: FollowUpType
  title: string
  /** From the record being edited, or the visit that the item is raised from. */
  known?: Partial<FollowUpLabels>
  /** For a new record. One that exists has its photos on its own screen. */
  withPhotos?: boolean
  savedMessage: string
  onSave: (values: Output, labels: FollowUpLabels) => Promise<void>
  children: ReactNode
}

export function FollowUpForm<Values extends FollowUpValues, Output>(
  props: FollowUpFormProps<Values, Output>,
) {
  return (
    <FormProvider {...props.form}>
      <ProvidedForm {...props} />
    </FormProvider>
  )
}

/** A draft restored offline may hold an id that cannot be named. Its picker then looks empty. */
export const unnamed = (field: keyof FollowUpValues) =>
  new AppError("invalid_input", { details: { fields: { [field]: fault("required") } } })

function ProvidedForm<Values extends FollowUpValues, Output>({
  form,
  type,
  title,
  known,
  withPhotos,
  savedMessage,
  onSave,
  children,
}: FollowUpFormProps<Values, Output>) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const [id, branchId, assigneeId] = useWatch<FollowUpValues, ["id", "branch_id", "assignee_id"]>({
    name: ["id", "branch_id", "assignee_id"],
  })
  const branch = useBranchLabel(branchId, known?.branch)
  const assignee = usePersonLabel(assigneeId, known?.assignee) ?? null
  const owner = { type, id }
  const { photos, preparing, discardDraft } = usePhotos(owner, { draft: true })

  async function save(values: Output) {
    if (!branch) throw unnamed("branch_id")
    if (assigneeId && !assignee) throw unnamed("assignee_id")
    await onSave(values, { branch, assignee })
    toast(savedMessage)
    stack.goBack()
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={known?.branch && format.localized(known.branch, "name")}
      submitLabel={t("common.save")}
      alsoDirty={withPhotos && photos.length + preparing > 0}
      onDiscard={discardDraft}
      onSubmit={save}
    >
      {children}
      {withPhotos && (
        <Field optional label={t("photos.title")}>
          <OwnedPhotos owner={owner} draft editable withAddTile onAdd={form.keep} />
        </Field>
      )}
    </FormScreen>
  )
}
