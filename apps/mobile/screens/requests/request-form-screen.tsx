import {
  type BranchRequest,
  effectiveEdits,
  type NewRequest,
  newRequestSchema,
  REQUEST_TYPES,
  requestWorkflow,
} from "@jawla/domain"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { EditGate } from "@/components/follow-ups/edit-gate"
import { FollowUpForm } from "@/components/follow-ups/follow-up-form"
import { ChoiceField } from "@/components/ui/choice-field"
import { useServices } from "@/context/services"
import { useDraftForm } from "@/hooks/use-draft-form"
import { useSuggestedBranchId } from "@/hooks/use-follow-up-suggestions"
import { useRequest, useRequestActions } from "@/hooks/use-requests"
import type { ScreenProps } from "@/lib/routes"
import { CategoryField } from "@/screens/requests/category-field"

const BLANK = {
  category: "",
  title: "",
  description: "",
  priority: "medium",
  assignee_id: null,
  due_date: null,
} as const

export function RequestFormScreen({ route }: ScreenProps<"RequestForm">) {
  const { id, branchId, type } = route.params ?? {}
  return id ? <Editing id={id} /> : <RequestForm branchId={branchId} firstType={type} />
}

function Editing({ id }: { id: string }) {
  const query = useRequest(id)
  return (
    <EditGate query={query} workflow={requestWorkflow}>
      {(request) => <RequestForm request={request} />}
    </EditGate>
  )
}

interface RequestFormProps {
  /** The one being edited. */
  request?: BranchRequest
  branchId?: string
  firstType?: BranchRequest["type"]
}

function RequestForm({ request, branchId, firstType = "task" }: RequestFormProps) {
  const { t } = useTranslation()
  const { newId } = useServices()
  const { create, edit } = useRequestActions()
  const branch_id = useSuggestedBranchId(branchId)
  const [asOpened] = useState<NewRequest>(() =>
    request
      ? newRequestSchema.parse(request)
      : { ...BLANK, id: newId(), branch_id, type: firstType },
  )
  const form = useDraftForm({
    name: ["request", request?.id ?? "new", branchId].filter(Boolean).join("-"),
    schema: newRequestSchema,
    defaultValues: asOpened,
  })
  const type = useWatch({ control: form.control, name: "type" })

  return (
    <FollowUpForm
      form={form}
      type="request"
      title={t(request ? `requests.edit.${type}` : "requests.new")}
      known={request}
      afterTitle={type === "maintenance" && <CategoryField />}
      withPhotos={!request}
      savedMessage={t(request ? "followUps.saved" : `requests.raised.${type}`)}
      onSave={(values, labels) =>
        request
          ? edit(request.id, effectiveEdits(asOpened, values), labels)
          : create(values, labels)
      }
    >
      {!request && (
        <ChoiceField
          control={form.control}
          name="type"
          label={t("requests.type")}
          options={REQUEST_TYPES.map((value) => ({ value, label: t(`requests.types.${value}`) }))}
        />
      )}
    </FollowUpForm>
  )
}
