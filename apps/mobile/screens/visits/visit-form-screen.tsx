import { useTranslation } from "react-i18next"
import { OperationsOnly } from "@/components/manage/operations-only"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { useVisit } from "@/hooks/use-visits"
import type { ScreenProps } from "@/lib/routes"
import { VisitForm } from "@/screens/visits/visit-form"

export function VisitFormScreen({ route: { params } }: ScreenProps<"VisitForm">) {
  return (
    <OperationsOnly key={params?.id}>
      {params?.id ? <EditVisit id={params.id} /> : <VisitForm branchId={params?.branchId} />}
    </OperationsOnly>
  )
}

function EditVisit({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <WhenLoaded title={t("visits.edit")} query={useVisit(id)}>
      {({ visit }) => <VisitForm visit={visit} />}
    </WhenLoaded>
  )
}
