import {
  type InviteUser,
  inviteUserSchema,
  LOCALES,
  ROLES,
  type User,
  userChangeSchema,
} from "@jawla/domain"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { BranchesField } from "@/components/pickers/branches-field"
import { FormScreen } from "@/components/shell/form-screen"
import { ChoiceField } from "@/components/ui/choice-field"
import { Notice } from "@/components/ui/notice"
import { TextField } from "@/components/ui/text-field"
import { toast } from "@/components/ui/toast"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useRecordForm } from "@/hooks/use-record-form"
import { useChangeUser, useInviteUser, useUser } from "@/hooks/use-users"
import type { ScreenProps } from "@/lib/routes"

export function UserFormScreen({ route: { params } }: ScreenProps<"UserForm">) {
  return params?.id ? <EditUser key={params.id} id={params.id} /> : <UserForm />
}

function EditUser({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <WhenLoaded title={t("users.edit")} query={useUser(id)}>
      {(user) => <UserForm user={user} />}
    </WhenLoaded>
  )
}

function UserForm({ user }: { user?: User }) {
  const { t } = useTranslation()
  const { locale } = useFormat()
  const isMe = useProfile().id === user?.id
  const stack = useStack()
  const { form, save } = useRecordForm({
    name: "user",
    schema: inviteUserSchema,
    record: user,
    blank: { display_name: "", email: "", role: "inspector", branch_ids: [], locale },
    create: useInviteUser(),
    changeSchema: userChangeSchema,
    change: useChangeUser(),
    fieldOf: { duplicate_email: "email", last_operations_user: "role" },
  })
  const { control } = form
  const role = useWatch({ control, name: "role" })

  async function submit(values: InviteUser) {
    await save(values)
    toast(user ? t("users.saved") : t("users.invite.sent", { email: values.email }))
    stack.goBack()
  }

  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(user ? "users.edit" : "users.invite.action")}
      subtitle={user?.display_name}
      submitLabel={t(user ? "common.save" : "users.invite.submit")}
      onSubmit={submit}
    >
      {!user && (
        <>
          <TextField
            control={control}
            name="display_name"
            autoCapitalize="words"
            label={t("users.fields.display_name")}
          />
          <TextField
            control={control}
            name="email"
            kind="email"
            autoComplete="off"
            label={t("users.fields.email")}
          />
          <ChoiceField
            control={control}
            name="locale"
            label={t("users.fields.locale")}
            hint={t("users.localeHint")}
            options={LOCALES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
          />
        </>
      )}
      <ChoiceField
        chips
        control={control}
        name="role"
        label={t("users.fields.role")}
        hint={t(`users.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {isMe && role !== "operations" && <Notice tone="warning" message={t("users.ownRole")} />}
      <BranchesField
        optional={role !== "branch_manager"}
        control={control}
        name="branch_ids"
        label={t("users.fields.branches")}
        hint={t(`users.branchHints.${role}`)}
      />
    </FormScreen>
  )
}
