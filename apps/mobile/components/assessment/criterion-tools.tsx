import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { addPhoto } from "@/components/photos/photo-flows"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { Tone } from "@/components/ui/tones"
import { useRun } from "@/hooks/use-run"
import { useStack } from "@/hooks/use-stack"
import { answerOwner } from "@/services/sync/state/keys"

interface CriterionToolsProps {
  criterionId: string
  hasObservation: boolean
  /** Answered, but without its required photo: better said here than after leaving the room. */
  wantsPhoto: boolean
  /** Failed, and nobody has been asked to fix it yet. */
  offersItem: boolean
}

/** The quiet row beneath the answers. */
export function CriterionTools({
  criterionId,
  hasObservation,
  wantsPhoto,
  offersItem,
}: CriterionToolsProps) {
  const { t } = useTranslation()
  const stack = useStack()
  const { visitId, walk } = useRun()

  function photograph() {
    walk.stepAway(criterionId)
    addPhoto({ owner: answerOwner(visitId, criterionId) })
  }

  function raiseItem() {
    walk.stepAway(criterionId)
    stack.navigate("ActionItemForm", { visitId, criterionId })
  }

  return (
    <View className="-mt-2 flex-row flex-wrap">
      <Tool
        icon="edit-3"
        label={t("assessment.observation")}
        name={t(hasObservation ? "assessment.editObservation" : "assessment.addObservation")}
        onPress={() => walk.startWriting(criterionId)}
      />
      <Tool
        icon={wantsPhoto ? "alert-circle" : "camera"}
        label={t("assessment.addPhoto")}
        tone={wantsPhoto ? "warning" : "muted"}
        onPress={photograph}
      />
      {offersItem ? (
        <ItemOffer onPress={raiseItem} />
      ) : (
        <Tool
          icon="flag"
          label={t("assessment.item")}
          name={t("assessment.raiseItem")}
          onPress={raiseItem}
        />
      )}
    </View>
  )
}

interface ToolProps {
  icon: IconName
  label: string
  /** For a screen reader, where the label alone is not an action. */
  name?: string
  tone?: Tone
  onPress: () => void
}

function Tool({ icon, label, name, tone = "muted", onPress }: ToolProps) {
  return (
    <Pressable
      role="button"
      aria-label={name ?? label}
      onPress={onPress}
      className="min-h-12 min-w-[33.3%] flex-row items-center justify-center gap-1.5 rounded-control px-0.5 active:bg-muted min-[360px]:px-2"
    >
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="caption" tone={tone} className="font-medium">
        {label}
      </Text>
    </Pressable>
  )
}

function ItemOffer({ onPress }: Pick<ToolProps, "onPress">) {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={t("assessment.raiseItem")}
      onPress={onPress}
      className="mb-4 min-h-12 w-full flex-row flex-wrap content-center items-center gap-x-1.5 rounded-control bg-danger/15 px-3 py-2 active:opacity-70"
    >
      <Text variant="small" tone="danger" className="grow">
        {t("assessment.needsFixing")}
      </Text>
      <Text variant="label" tone="danger" className="shrink">
        {t("assessment.raiseItem")}
      </Text>
      <Icon name="chevron-right" size="sm" tone="danger" />
    </Pressable>
  )
}
