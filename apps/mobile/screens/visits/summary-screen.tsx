import { useState } from "react"
import { useTranslation } from "react-i18next"
import { VisitUnderWay } from "@/components/assessment/visit-under-way"
import { VisitReport } from "@/components/report/visit-report"
import { AppHeader } from "@/components/shell/app-header"
import { Button } from "@/components/ui/button"
import { Footer } from "@/components/ui/footer"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { toast } from "@/components/ui/toast"
import { useFormat } from "@/context/format"
import { useOnline } from "@/hooks/use-sync"
import { useVisitActions } from "@/hooks/use-visits"
import { haptics } from "@/lib/haptics"
import type { ScreenProps } from "@/lib/routes"
import { type ErrorCode, errorCodeOf } from "@/services/api/app-error"

/** The report as it will stand, with the Submit that makes it final. */
export function SummaryScreen({ route }: ScreenProps<"Summary">) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <VisitUnderWay id={route.params.id} title={t("report.summary")}>
      {({ visit, template }) => (
        <>
          <AppHeader
            title={t("report.summary")}
            subtitle={format.localized(visit.branch, "name")}
          />
          <VisitReport visit={visit} template={template} />
          <SubmitFooter visitId={visit.id} />
        </>
      )}
    </VisitUnderWay>
  )
}

function SubmitFooter({ visitId }: { visitId: string }) {
  const { t } = useTranslation()
  const online = useOnline()
  const actions = useVisitActions(visitId)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<ErrorCode | null>(null)
  const confirmation = t(online ? "report.submitted" : "report.submittedOffline")

  async function submit() {
    setBusy(true)
    try {
      await actions.submit()
      toast(confirmation)
    } catch (error) {
      setFailure(errorCodeOf(error))
      haptics.error()
    }
    setBusy(false)
  }

  return (
    <Footer className="gap-2">
      {failure ? (
        <Notice tone="danger" message={t(`errors.${failure}`)} className="w-full" />
      ) : (
        <Text variant="caption" tone="muted" className="w-full text-center">
          {t("report.submitIsFinal")}
        </Text>
      )}
      <Button size="lg" label={t("report.submit")} busy={busy} onPress={submit} className="grow" />
    </Footer>
  )
}
