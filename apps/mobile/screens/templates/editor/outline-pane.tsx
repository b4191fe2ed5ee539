import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { useAnimatedRef } from "react-native-reanimated"
import { useShallow } from "zustand/react/shallow"
import { AppHeader } from "@/components/shell/app-header"
import { Icon } from "@/components/ui/icon"
import { markCurrent } from "@/components/ui/mark-current"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { cn } from "@/lib/cn"
import { AddRow } from "@/screens/templates/editor/add-row"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { idsOf, sectionOf } from "@/screens/templates/editor/editor-state"
import { HeadingForm } from "@/screens/templates/editor/heading-form"
import { DragHandle, SortableRows } from "@/screens/templates/editor/sortable-rows"

/** The template's own fields, and its sections. */
export function OutlinePane() {
  const { t } = useTranslation()
  const editor = useEditor()
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const id = useEditorState(({ draft }) => draft.id)
  const sectionIds = useEditorState(useShallow(({ draft }) => idsOf(draft.sections)))
  const isNew = useEditorState(({ revision }) => revision === undefined)
  const unsaved = useEditorState((state) => state.unsaved)
  return (
    <Screen>
      <AppHeader
        title={t(isNew ? "templates.add" : "templates.editDraft")}
        subtitle={unsaved ? t("templates.editor.unsaved") : undefined}
      />
      <ScrollBody ref={scrollRef} width="form">
        <HeadingForm />
        <Section rows title={t("templates.editor.sections")}>
          {sectionIds.length > 0 && (
            <SortableRows
              ids={sectionIds}
              renderRow={(sectionId) => <SectionRow id={sectionId} />}
              onMove={editor.moveSection}
              scrollableRef={scrollRef}
            />
          )}
          <AddRow
            rows="sections"
            partId={id}
            empty={sectionIds.length === 0}
            onPress={editor.addSection}
          />
        </Section>
      </ScrollBody>
    </Screen>
  )
}

function SectionRow({ id }: { id: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const editor = useEditor()
  const count = useEditorState((state) => sectionOf(state, id)?.criteria.length ?? 0)
  const title = useEditorState((state) => {
    const section = sectionOf(state, id)
    return section && format.localized(section, "title")
  })
  const open = useEditorState(({ sectionId }) => sectionId === id)
  const faults = useEditorState(
    (state) => state.faults.filter(({ sectionId }) => sectionId === id).length,
  )
  return (
    <View className={cn("flex-row items-center pe-4", open ? "bg-muted" : "bg-background")}>
      <DragHandle />
      <Pressable
        role="button"
        {...markCurrent(open)}
        onPress={() => editor.openSection(id)}
        className="flex-1 flex-row items-center gap-3 border-b border-border py-3 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant="strong" tone={title ? "default" : "muted"} numberOfLines={2}>
            {title || t("templates.untitledSection")}
          </Text>
          <Text variant="small" tone={faults > 0 ? "danger" : "muted"}>
            {faults > 0
              ? t("templates.editor.faults", { count: faults })
              : t("templates.criteria", { count })}
          </Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Pressable>
    </View>
  )
}
