import { criteriaOf, type TemplateDetail } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Fact } from "@/components/ui/fact"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { Draft } from "@/screens/templates/editor/draft"
import { useEditorState } from "@/screens/templates/editor/editor-context"
import type { useSaving } from "@/screens/templates/editor/use-saving"

interface ConflictSheetProps {
  theirs: TemplateDetail
  saving: ReturnType<typeof useSaving>
}

/** Closing it decides nothing: the edits stay on the screen and on the device. */
export function ConflictSheet({ theirs, saving }: ConflictSheetProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const mine = useEditorState(({ draft }) => draft)
  const isDraft = theirs.status === "draft"
  const choices = isDraft ? (["keepTheirs", "keepMine"] as const) : (["carryOver"] as const)

  const describe = (draft: Draft) =>
    format.facts(
      t("templates.sections", { count: draft.sections.length }),
      t("templates.criteria", { count: criteriaOf(draft).length }),
    )

  return (
    <Sheet
      open
      title={t("templates.conflict.title")}
      onClose={saving.dismiss}
      footer={choices.map((choice) => (
        <Button
          key={choice}
          variant={isDraft ? "secondary" : "primary"}
          label={t(`templates.conflict.${choice}`)}
          onPress={() => saving[choice](theirs)}
          className="grow"
        />
      ))}
    >
      <Text>{t(`templates.conflict.${isDraft ? "draft_changed" : "template_not_draft"}`)}</Text>
      {isDraft && (
        <View>
          <Fact label={t("templates.conflict.theirs")} value={describe(theirs)} />
          <Fact label={t("templates.conflict.mine")} value={describe(mine)} />
        </View>
      )}
    </Sheet>
  )
}
