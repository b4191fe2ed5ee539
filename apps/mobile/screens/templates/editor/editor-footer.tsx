import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Footer } from "@/components/ui/footer"
import { Notice } from "@/components/ui/notice"
import { useOnline } from "@/hooks/use-sync"
import { ConflictSheet } from "@/screens/templates/editor/conflict-sheet"
import { useEditorState } from "@/screens/templates/editor/editor-context"
import { useFaultCheck } from "@/screens/templates/editor/use-fault-check"
import { useSaving } from "@/screens/templates/editor/use-saving"
import type { ErrorCode } from "@/services/api/app-error"

export function EditorFooter() {
  const { t } = useTranslation()
  const isFitFor = useFaultCheck()
  const saving = useSaving()
  // iOS cannot present a conflict's sheet until the question has gone from the screen.
  const [question, setQuestion] = useState<"open" | "closing" | "gone">("gone")
  return (
    <Footer>
      <Hindrance failure={saving.failure} onShowFault={() => isFitFor()} />
      <Button
        variant="secondary"
        label={t("templates.editor.saveDraft")}
        busy={saving.busy === "save"}
        onPress={() => isFitFor("save") && saving.save()}
        className="grow basis-[8rem]"
      />
      <Button
        label={t("templates.editor.publish")}
        busy={saving.busy === "publish"}
        disabled={saving.busy === "save"}
        onPress={() => isFitFor("publish") && setQuestion("open")}
        className="grow basis-[8rem]"
      />
      <ConfirmDialog
        open={question === "open"}
        title={t("templates.editor.publishTitle")}
        message={t("templates.editor.publishMessage")}
        confirmLabel={t("templates.editor.publish")}
        onConfirm={saving.publish}
        onClose={() => setQuestion("closing")}
        onClosed={() => setQuestion("gone")}
      />
      {saving.conflict && question === "gone" && (
        <ConflictSheet theirs={saving.conflict} saving={saving} />
      )}
    </Footer>
  )
}

interface HindranceProps {
  failure: ErrorCode | undefined
  onShowFault: () => void
}

/** The most pressing thing that stands between the draft and the server, if any does. */
function Hindrance({ failure, onShowFault }: HindranceProps) {
  const { t } = useTranslation()
  const online = useOnline()
  const count = useEditorState(({ faults }) => faults.length)
  if (count > 0) {
    return (
      <View className="w-full flex-row items-center gap-3">
        <Notice
          tone="danger"
          message={t("templates.editor.faults", { count })}
          className="flex-1"
        />
        <Button
          variant="outline"
          size="sm"
          label={t("templates.editor.showFault")}
          onPress={onShowFault}
        />
      </View>
    )
  }
  if (failure) return <Notice tone="danger" message={t(`errors.${failure}`)} className="w-full" />
  if (online) return null
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={t("common.offline.needsConnection")}
      className="w-full"
    />
  )
}
