import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { useAnimatedRef } from "react-native-reanimated"
import { useShallow } from "zustand/react/shallow"
import { AppHeader } from "@/components/shell/app-header"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { CriteriaList } from "@/screens/templates/editor/criteria-list"
import { sectionTitleSchema } from "@/screens/templates/editor/draft"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { idsOf, sectionOf } from "@/screens/templates/editor/editor-state"
import { LanguagePair } from "@/screens/templates/editor/language-pair"
import { RowTools } from "@/screens/templates/editor/row-tools"
import { usePartForm } from "@/screens/templates/editor/use-part-form"

export function SectionPane({ id }: { id: string }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const ids = useEditorState(useShallow(({ draft }) => idsOf(draft.sections)))
  const index = ids.indexOf(id)
  const blank = useEditorState((state) => {
    const section = sectionOf(state, id)
    return !(section?.title_ar || section?.title_en || section?.criteria.length)
  })
  return (
    <Screen>
      <AppHeader
        title={t("templates.editor.sectionNumber", { number: index + 1 })}
        actions={
          <RowTools
            of="section"
            index={index}
            total={ids.length}
            blank={blank}
            onMove={(to) => editor.moveSection(id, to)}
            onRemove={() => editor.removeSection(id)}
          />
        }
      />
      <ScrollBody ref={scrollRef}>
        <TitleForm id={id} />
        <CriteriaList sectionId={id} scrollableRef={scrollRef} />
      </ScrollBody>
    </Screen>
  )
}

function TitleForm({ id }: { id: string }) {
  const editor = useEditor()
  const title_ar = useEditorState((state) => sectionOf(state, id)?.title_ar)
  const title_en = useEditorState((state) => sectionOf(state, id)?.title_en)
  const control = usePartForm({
    partId: id,
    schema: sectionTitleSchema,
    defaultValues: { title_ar, title_en },
    onEdit: (values) => editor.editSection(id, values),
  })
  return <LanguagePair control={control} name="title" />
}
