import { useTranslation } from "react-i18next"
import { BottomBar } from "@/components/assessment/bottom-bar"
import { GapGuide } from "@/components/assessment/gap-guide"
import { IndexButton } from "@/components/assessment/index-hosts"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { useMainAction, useSubmitRun } from "@/hooks/use-main-action"
import { usePlace, useRun } from "@/hooks/use-run"

const ARROW_CLASSES = "min-h-14 self-center rounded-control bg-muted"

interface RunFooterProps {
  notes: string
  /** False when the index is already in view. */
  withIndex: boolean
}

/** Every way through the checklist, within reach of one thumb. */
export function RunFooter({ notes, withIndex }: RunFooterProps) {
  const { t } = useTranslation()
  const { template, walk } = useRun()
  const hasPrevious = usePlace(({ section }) => section > 0)
  const hasNext = usePlace(({ section }) => section < template.sections.length - 1)
  const guided = usePlace((place) => place.guided)
  const mainAction = useMainAction()
  const submit = useSubmitRun()

  const withNextArrow = hasNext && mainAction !== "next_section"
  const mainButtons = {
    next_section: {
      label: t("common.next"),
      endIcon: "chevron-right",
      onPress: () => walk.turn(1),
    },
    next_gap: { label: t("assessment.gaps.next"), onPress: () => walk.goToNextGap() || submit() },
    submit: { label: t("assessment.submit"), onPress: submit },
  } as const

  return (
    <>
      {guided && <GapGuide />}
      <BottomBar>
        <IconButton
          icon="chevron-left"
          label={t("common.previous")}
          disabled={!hasPrevious}
          onPress={() => walk.turn(-1)}
          className={ARROW_CLASSES}
        />
        {withIndex && <IndexButton notes={notes} narrow={withNextArrow} />}
        {withNextArrow && (
          <IconButton
            icon="chevron-right"
            label={t("common.next")}
            onPress={() => walk.turn(1)}
            className={ARROW_CLASSES}
          />
        )}
        <Button size="lg" className="grow px-3" {...mainButtons[mainAction]} />
      </BottomBar>
    </>
  )
}
