import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { BottomBar } from "@/components/assessment/bottom-bar"
import { RunStatus } from "@/components/assessment/run-status"
import { SectionIndex } from "@/components/assessment/section-index"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useMainAction, useSubmitRun } from "@/hooks/use-main-action"
import { usePlace, useRun } from "@/hooks/use-run"

interface IndexPaneProps {
  notes: string
}

/** On a tablet the index stands beside the criteria, under the score. */
export function IndexPane({ notes }: IndexPaneProps) {
  const { t } = useTranslation()
  const { walk } = useRun()
  const mainAction = useMainAction()
  const submit = useSubmitRun()
  return (
    <View className="w-[36%] max-w-72 border-e border-border">
      <ScrollView stickyHeaderIndices={[0]}>
        <RunStatus stacked />
        <View className="p-2">
          <SectionIndex notes={notes} onOpen={walk.openSection} />
        </View>
      </ScrollView>
      {mainAction !== "submit" && (
        <BottomBar>
          <Button
            variant="outline"
            size="lg"
            label={t("assessment.submit")}
            onPress={submit}
            className="grow"
          />
        </BottomBar>
      )}
    </View>
  )
}

interface IndexButtonProps extends IndexPaneProps {
  /** Drops its label, to leave room for a longer main action. */
  narrow: boolean
}

/** On a phone it is a sheet, opened from under the thumb. */
export function IndexButton({ notes, narrow }: IndexButtonProps) {
  const { t } = useTranslation()
  const { template, walk } = useRun()
  const section = usePlace((place) => place.section)
  const submit = useSubmitRun()
  const [open, setOpen] = useState(false)
  const position = t("common.partOfTotal", { part: section + 1, total: template.sections.length })

  function openSection(index: number) {
    setOpen(false)
    walk.openSection(index)
  }

  function closeAndSubmit() {
    setOpen(false)
    void submit()
  }

  return (
    <>
      <Button
        variant="secondary"
        size="lg"
        icon="list"
        label={narrow ? "" : position}
        aria-label={t("assessment.index.open")}
        onPress={() => setOpen(true)}
        className={narrow ? "w-12 gap-0 px-0" : "px-4"}
      />
      <Sheet
        open={open}
        title={t("assessment.index.open")}
        holds="rows"
        onClose={() => setOpen(false)}
        footer={
          <Button
            size="lg"
            label={t("assessment.submit")}
            onPress={closeAndSubmit}
            className="grow"
          />
        }
      >
        <View className="px-2">
          <SectionIndex notes={notes} onOpen={openSection} />
        </View>
      </Sheet>
    </>
  )
}
