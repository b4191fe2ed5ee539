import type { Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { Footer } from "@/components/ui/footer"
import { toast } from "@/components/ui/toast"
import { useStack } from "@/hooks/use-stack"
import { useVisitActions } from "@/hooks/use-visits"
import { errorCodeOf } from "@/services/api/app-error"

interface ConductFooterProps {
  visit: Pick<Visit, "id" | "status">
}

/** The inspector's way into the runner. */
export function ConductFooter({ visit: { id, status } }: ConductFooterProps) {
  const { t } = useTranslation()
  const stack = useStack()
  const actions = useVisitActions(id)
  const started = status === "in_progress"

  const openRunner = () => stack.navigate("Runner", { id })
  const start = () =>
    actions.start().then(openRunner, (error) => toast(t(`errors.${errorCodeOf(error)}`), "error"))

  return (
    <Footer>
      <Button
        size="lg"
        label={t(started ? "visits.continue" : "visits.start")}
        endIcon="arrow-right"
        onPress={started ? openRunner : start}
        className="grow"
      />
    </Footer>
  )
}
