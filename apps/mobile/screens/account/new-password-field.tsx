import { LIMITS } from "@jawla/domain"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { BoundField } from "@/components/ui/field"
import { TextField } from "@/components/ui/text-field"

interface NewPasswordFieldProps<Values extends FieldValues, Output> extends Pick<
  BoundField<Values, Output>,
  "control" | "name"
> {
  onSubmitEditing: () => void
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: NewPasswordFieldProps<Values, Output>,
) {
  const { t } = useTranslation()
  return (
    <TextField
      {...props}
      kind="password"
      autoComplete="new-password"
      enterKeyHint="done"
      label={t("account.newPassword")}
      hint={t("validation.too_short", { count: LIMITS.passwordLength.min })}
    />
  )
}
