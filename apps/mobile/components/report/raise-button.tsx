import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { useStack } from "@/hooks/use-stack"

interface RaiseButtonProps {
  visitId: string
  criterionId: string
  /** The item takes over the observation and photos that came too late for the visit. */
  late?: true
}

export function RaiseButton(finding: RaiseButtonProps) {
  const { t } = useTranslation()
  const stack = useStack()
  return (
    <Button
      variant="ghost"
      size="sm"
      icon="plus"
      label={t("assessment.raiseItem")}
      onPress={() => stack.navigate("ActionItemForm", finding)}
      className="-my-2 -ms-3 self-start"
    />
  )
}
