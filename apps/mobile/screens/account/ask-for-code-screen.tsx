import { requestCodeSchema } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FormSubmit } from "@/components/ui/form-submit"
import { TextField } from "@/components/ui/text-field"
import { useSendCode } from "@/hooks/use-account-codes"
import { useDraftForm } from "@/hooks/use-draft-form"
import type { ScreenProps } from "@/lib/routes"
import { AccountPage } from "@/screens/account/account-page"

export function AskForCodeScreen({ navigation, route }: ScreenProps<"AskForCode">) {
  const { t } = useTranslation()
  const { purpose } = route.params
  const sendCode = useSendCode(purpose)
  const form = useDraftForm({
    name: `code-for-${purpose}`,
    schema: requestCodeSchema,
    defaultValues: { email: route.params.email },
  })

  async function send({ email }: { email: string }) {
    await sendCode.mutateAsync(email)
    if (purpose === "reset") navigation.navigate("SetPassword", { purpose, email })
    else navigation.navigate("CreateOrganization", { email })
  }

  return (
    <AccountPage
      title={t(`account.${purpose}.title`)}
      intro={t(`account.${purpose}.askIntro`)}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("account.email")}
        enterKeyHint="send"
        onSubmitEditing={() => form.submit(send)}
      />
      <FormSubmit form={form} submitLabel={t("account.code.send")} onSubmit={send} />
    </AccountPage>
  )
}
