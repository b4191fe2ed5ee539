import { type Bilingual, LOCALES } from "@jawla/domain"
import type { Control, FieldPath } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { TextField } from "@/components/ui/text-field"
import { useLanguage } from "@/context/language"
import { directionOf } from "@/lib/bidi"
import { useEditor } from "@/screens/templates/editor/editor-context"

type PairName = "name" | "title" | "text"

interface LanguagePairProps<
  Name extends PairName,
  Values extends Partial<Bilingual<Name>>,
  Output,
> {
  control: Control<Values, unknown, Output>
  name: Name
}

/** One text in both languages, the reader's first, side by side where there is room. */
export function LanguagePair<
  Name extends PairName,
  Values extends Partial<Bilingual<Name>>,
  Output,
>({ control, name }: LanguagePairProps<Name, Values, Output>) {
  const { t } = useTranslation()
  const { locale } = useLanguage()
  const { focusTaken } = useEditor()
  const pair: PairName = name
  return (
    <View className="flex-row flex-wrap gap-4">
      {[locale, ...LOCALES.filter((other) => other !== locale)].map((language) => (
        <TextField
          key={language}
          control={control}
          name={`${pair}_${language}` as FieldPath<Values>}
          kind="title"
          direction={directionOf(language)}
          label={t(`templates.fields.${pair}_${language}`)}
          onFocus={focusTaken}
          className="shrink grow basis-52"
        />
      ))}
    </View>
  )
}
