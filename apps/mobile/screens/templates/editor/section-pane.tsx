import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { useAnimatedRef } from "react-native-reanimated"
import { AppHeader } from "@/components/shell/app-header"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { CriteriaList } from "@/screens/templates/editor/criteria-list"
import { type SectionTitle, sectionTitleSchema } from "@/screens/templates/editor/draft"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { LanguagePair } from "@/screens/templates/editor/language-pair"
import { RowTools } from "@/screens/templates/editor/row-tools"
import { usePartForm } from "@/screens/templates/editor/use-part-form"

export function SectionPane({ id }: { id: string }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const sections = useEditorState(({ draft }) => draft.sections)
  const index = sections.findIndex((other) => other.id === id)
  const section = sections[index]
  if (!section) return null

  const { title_ar, title_en, criteria } = section
  return (
    <Screen>
      <AppHeader
        title={t("templates.editor.sectionOf", { number: index + 1, total: sections.length })}
        actions={
          <RowTools
            of="section"
            index={index}
            total={sections.length}
            blank={!title_ar && !title_en && criteria.length === 0}
            onMove={(to) => editor.moveSection(id, to)}
            onRemove={() => editor.removeSection(id)}
          />
        }
      />
      <ScrollBody ref={scrollRef}>
        <TitleForm id={id} title_ar={title_ar} title_en={title_en} />
        <CriteriaList sectionId={id} criteria={criteria} scrollableRef={scrollRef} />
      </ScrollBody>
    </Screen>
  )
}

function TitleForm({ id, ...title }: SectionTitle & { id: string }) {
  const editor = useEditor()
  const control = usePartForm({
    partId: id,
    schema: sectionTitleSchema,
    defaultValues: title,
    onEdit: (values) => editor.editSection(id, values),
  })
  return <LanguagePair control={control} name="title" />
}
