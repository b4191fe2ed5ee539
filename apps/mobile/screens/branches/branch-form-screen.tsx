import { type Branch, branchChangeSchema, type NewBranch, newBranchSchema } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { OperationsOnly } from "@/components/manage/operations-only"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { PersonField } from "@/components/pickers/person-field"
import { FormScreen } from "@/components/shell/form-screen"
import { TextField } from "@/components/ui/text-field"
import { toast } from "@/components/ui/toast"
import { useBranch, useChangeBranch, useCreateBranch } from "@/hooks/use-branches"
import { useStack } from "@/hooks/use-stack"
import { useRecordForm } from "@/hooks/use-record-form"
import type { ScreenProps } from "@/lib/routes"

export function BranchFormScreen({ route: { params } }: ScreenProps<"BranchForm">) {
  return (
    <OperationsOnly key={params?.id}>
      {params?.id ? <EditBranch id={params.id} /> : <BranchForm />}
    </OperationsOnly>
  )
}

function EditBranch({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <WhenLoaded title={t("branches.edit")} query={useBranch(id)}>
      {(branch) => <BranchForm branch={branch} />}
    </WhenLoaded>
  )
}

function BranchForm({ branch }: { branch?: Branch }) {
  const { t } = useTranslation()
  const stack = useStack()
  const { form, save } = useRecordForm({
    name: "branch",
    schema: newBranchSchema,
    record: branch,
    blank: { code: "", name_ar: "", name_en: "", city: "", manager_id: null, active: true },
    create: useCreateBranch(),
    changeSchema: branchChangeSchema,
    change: useChangeBranch(),
    fieldOf: { duplicate_code: "code", not_a_manager: "manager_id", user_inactive: "manager_id" },
  })
  const { control } = form

  async function submit(values: NewBranch) {
    await save(values)
    toast(t("branches.saved"))
    stack.goBack()
  }

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(branch ? "branches.edit" : "branches.add")}
      submitLabel={t("common.save")}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="code"
        kind="identifier"
        label={t("branches.fields.code")}
        hint={t("branches.hints.code")}
      />
      <TextField
        control={control}
        name="name_ar"
        direction="rtl"
        label={t("branches.fields.name_ar")}
      />
      <TextField
        control={control}
        name="name_en"
        direction="ltr"
        label={t("branches.fields.name_en")}
        // Either language answers the fault, which is shown on the Arabic field.
        onChange={() => form.clearErrors("name_ar")}
      />
      <TextField optional control={control} name="city" label={t("branches.fields.city")} />
      <PersonField
        optional
        control={control}
        name="manager_id"
        label={t("branches.fields.manager")}
        hint={t("branches.hints.manager")}
        role="branch_manager"
        branchId={branch?.id}
        known={branch?.manager}
      />
    </FormScreen>
  )
}
