import { fault } from "@jawla/domain"
import type { ReactNode } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  FollowUpFields,
  type FollowUpFieldsProps,
  type FollowUpLabels,
  type FollowUpValues,
} from "@/components/follow-ups/follow-up-fields"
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

interface FollowUpFormProps<Values extends FollowUpValues, Output> extends Omit<
  FollowUpFieldsProps,
  "photos"
> {
  form: DraftForm<Values, Output>
  title: string
  /** For a new record. One that exists has its photos on its own screen. */
  withPhotos?: boolean
  savedMessage: string
  onSave: (values: Output, labels: FollowUpLabels) => Promise<void>
  /** Drawn above the fields. */
  children?: ReactNode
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
  title,
  withPhotos,
  savedMessage,
  onSave,
  children,
  ...fields
}: FollowUpFormProps<Values, Output>) {
  const { type, known } = fields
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

  const photoField = (
    <Field optional label={t("photos.title")}>
      <OwnedPhotos owner={owner} draft editable withAddTile onAdd={form.keep} />
    </Field>
  )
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
      <FollowUpFields {...fields} photos={withPhotos && photoField} />
    </FormScreen>
  )
}
