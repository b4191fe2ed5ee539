import { type NewOrganization, newOrganizationSchema } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FormSubmit } from "@/components/ui/form-submit"
import { TextField } from "@/components/ui/text-field"
import { useLanguage } from "@/context/language"
import { useAccount } from "@/context/session"
import { useDraftForm } from "@/hooks/use-draft-form"
import type { ScreenProps } from "@/lib/routes"
import { AccountPage } from "@/screens/account/account-page"
import { NewCodeButton } from "@/screens/account/new-code-button"
import { NewPasswordField } from "@/screens/account/new-password-field"
import { deviceTimeZone, TimeZoneField } from "@/screens/account/time-zone-field"

const typedSchema = newOrganizationSchema.omit({ email: true, locale: true })

export function CreateOrganizationScreen({ navigation, route }: ScreenProps<"CreateOrganization">) {
  const { t } = useTranslation()
  const { email } = route.params
  const { locale } = useLanguage()
  const account = useAccount()
  const form = useDraftForm({
    name: "organization",
    schema: typedSchema,
    defaultValues: {
      code: "",
      name: "",
      time_zone: deviceTimeZone(),
      display_name: "",
      password: "",
    },
  })
  const { control } = form
  const create = (typed: Omit<NewOrganization, "email" | "locale">) =>
    account.createOrganization({ ...typed, email, locale })

  return (
    <AccountPage
      title={t("account.organization.title")}
      intro={t("account.organization.intro", { email })}
      onBack={navigation.goBack}
    >
      <TextField
        control={control}
        name="code"
        kind="code"
        label={t("account.code.label")}
        hint={t("account.code.hint")}
      />
      <TextField control={control} name="name" label={t("account.organization.name")} />
      <TimeZoneField control={control} name="time_zone" />
      <TextField
        control={control}
        name="display_name"
        autoComplete="name"
        label={t("account.organization.yourName")}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={() => form.submit(create)}
      />
      <FormSubmit form={form} submitLabel={t("account.organization.title")} onSubmit={create} />
      <NewCodeButton purpose="organization" getEmail={async () => email} />
    </AccountPage>
  )
}
