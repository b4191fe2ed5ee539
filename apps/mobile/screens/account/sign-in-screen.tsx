import { signInSchema } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { FormSubmit } from "@/components/ui/form-submit"
import { Notice } from "@/components/ui/notice"
import { TextField } from "@/components/ui/text-field"
import { useAccount, useSession } from "@/context/session"
import { useSignUpOpen } from "@/hooks/use-account-codes"
import { useDraftForm } from "@/hooks/use-draft-form"
import type { ScreenProps } from "@/lib/routes"
import { AccountPage } from "@/screens/account/account-page"

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const session = useSession()
  const { signIn } = useAccount()
  const signUpOpen = useSignUpOpen()
  const form = useDraftForm({
    name: "sign-in",
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
  })
  const typed = () => ({ email: form.getValues("email") })

  return (
    <AccountPage title={t("account.signIn.title")} intro={t("account.signIn.intro")}>
      {session.status === "signed_out" && session.ended && (
        <Notice tone="warning" message={t("account.signIn.ended")} />
      )}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("account.email")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t("account.password")}
        enterKeyHint="done"
        onSubmitEditing={() => form.submit(signIn)}
      />
      <View className="gap-2">
        <FormSubmit form={form} submitLabel={t("account.signIn.title")} onSubmit={signIn} />
        <Button
          variant="ghost"
          size="sm"
          label={t("account.reset.link")}
          onPress={() => navigation.navigate("AskForCode", { purpose: "reset", ...typed() })}
        />
      </View>
      <View className="gap-3 border-t border-border pt-6">
        <Button
          variant="outline"
          icon="mail"
          label={t("account.invitation.link")}
          onPress={() => navigation.navigate("SetPassword", { purpose: "invitation", ...typed() })}
        />
        {signUpOpen && (
          <Button
            variant="outline"
            icon="briefcase"
            label={t("account.organization.title")}
            onPress={() =>
              navigation.navigate("AskForCode", { purpose: "organization", ...typed() })
            }
          />
        )}
      </View>
    </AccountPage>
  )
}
