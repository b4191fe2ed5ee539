import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { Badge } from "@/components/ui/badge"
import { useFormat } from "@/context/format"
import { useStack } from "@/hooks/use-stack"
import { useWaitingCount } from "@/hooks/use-sync"

/** Shows while anything waits to be sent, and opens the queue. */
export function SyncPill() {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const { waiting, failed } = useWaitingCount()
  if (waiting === 0) return null

  return (
    <Pressable
      role="button"
      aria-label={t(failed > 0 ? "sync.pillFailed" : "sync.pill", { waiting, failed })}
      onPress={() => stack.navigate("Settings")}
      className="min-h-12 min-w-12 items-center justify-center rounded-full px-2 active:opacity-70"
    >
      <Badge
        label={format.number(waiting)}
        tone={failed > 0 ? "danger" : "warning"}
        icon={failed > 0 ? "alert-circle" : "upload-cloud"}
        className="min-h-7"
      />
    </Pressable>
  )
}
