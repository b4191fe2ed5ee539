import type { ReactNode } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { DiscardGuard, type DiscardGuardProps } from "@/components/shell/discard-guard"
import { Footer } from "@/components/ui/footer"
import { FormSubmit, type FormSubmitProps } from "@/components/ui/form-submit"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { ScrollBody } from "@/components/ui/scroll-body"
import { useOnline } from "@/hooks/use-sync"

interface FormScreenProps<Values extends FieldValues, Output>
  extends FormSubmitProps<Values, Output>, DiscardGuardProps<Values, Output> {
  title: string
  subtitle?: string
  /** The form is saved straight to the server rather than queued, and says so while offline. */
  needsConnection?: boolean
  children: ReactNode
}

export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
) {
  const { t } = useTranslation()
  const online = useOnline()
  return (
    <Screen>
      <AppHeader title={props.title} subtitle={props.subtitle} />
      <ScrollBody width="form" className="gap-5">
        {props.needsConnection && !online && (
          <Notice tone="warning" icon="wifi-off" message={t("common.offline.needsConnection")} />
        )}
        {props.children}
      </ScrollBody>
      <Footer>
        <FormSubmit form={props.form} submitLabel={props.submitLabel} onSubmit={props.onSubmit} />
      </Footer>
      <DiscardGuard form={props.form} alsoDirty={props.alsoDirty} onDiscard={props.onDiscard} />
    </Screen>
  )
}
