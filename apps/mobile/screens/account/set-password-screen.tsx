import { setPasswordSchema } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FormSubmit } from "@/components/ui/form-submit"
import { TextField } from "@/components/ui/text-field"
import { useAccount } from "@/context/session"
import { useDraftForm } from "@/hooks/use-draft-form"
import type { ScreenProps } from "@/lib/routes"
import { AccountPage } from "@/screens/account/account-page"
import { NewCodeButton } from "@/screens/account/new-code-button"
import { NewPasswordField } from "@/screens/account/new-password-field"

/** Accepts an invitation, or replaces a forgotten password: both take a mailed code. */
export function SetPasswordScreen({ navigation, route }: ScreenProps<"SetPassword">) {
  const { t } = useTranslation()
  const { purpose, email } = route.params
  const { setPassword } = useAccount()
  const form = useDraftForm({
    name: `password-for-${purpose}`,
    schema: setPasswordSchema,
    defaultValues: { email, code: "", password: "" },
  })
  const { control } = form

  return (
    <AccountPage
      title={t(`account.${purpose}.title`)}
      intro={t(`account.${purpose}.intro`)}
      onBack={navigation.goBack}
    >
      <TextField control={control} name="email" kind="email" label={t("account.email")} />
      <TextField
        control={control}
        name="code"
        kind="code"
        label={t("account.code.label")}
        hint={t("account.code.hint")}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={() => form.submit(setPassword)}
      />
      <FormSubmit form={form} submitLabel={t("account.setPassword")} onSubmit={setPassword} />
      <NewCodeButton
        purpose={purpose}
        getEmail={async () => ((await form.trigger("email")) ? form.getValues("email") : null)}
      />
    </AccountPage>
  )
}
