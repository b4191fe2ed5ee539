import { useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type BoundField, Field } from "@/components/ui/field"
import { IconButton } from "@/components/ui/icon-button"
import { Input, type InputProps } from "@/components/ui/input"
import { useLanguage } from "@/context/language"
import { inDigitsOf } from "@/lib/digits"

const VERBATIM = { direction: "ltr", autoCapitalize: "none", autoCorrect: false } as const

const KINDS = {
  text: {},
  // react-native-web does not know `submitBehavior` yet.
  title: { multiline: true, blurOnSubmit: true, enterKeyHint: "done" },
  multiline: { multiline: true },
  number: { inputMode: "numeric" },
  identifier: { ...VERBATIM, autoCapitalize: "characters" },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  code: { ...VERBATIM, inputMode: "numeric", autoComplete: "one-time-code" },
  password: { ...VERBATIM, autoComplete: "current-password" },
} satisfies Record<string, Partial<InputProps>>

interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundField<Values, Output>, InputProps {
  /** Chooses the keyboard, the autofill and the direction. */
  kind?: keyof typeof KINDS
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = "text",
  hint,
  optional,
  className,
  ...input
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation()
  const { locale } = useLanguage()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const [revealed, setRevealed] = useState(false)
  return (
    <Field
      label={input.label}
      hint={hint}
      optional={optional}
      error={fieldState.error?.message}
      className={className}
    >
      <Input
        ref={ref}
        value={typeof value === "number" ? inDigitsOf(locale, value) : (value ?? "")}
        onChangeText={(text) => onChange(kind === "title" ? text.replace(/[\r\n]+/g, " ") : text)}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        secureTextEntry={kind === "password" && !revealed}
        end={
          kind === "password" && (
            <IconButton
              icon={revealed ? "eye-off" : "eye"}
              tone="muted"
              label={t(revealed ? "common.hidePassword" : "common.showPassword")}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...KINDS[kind]}
        {...input}
      />
    </Field>
  )
}
