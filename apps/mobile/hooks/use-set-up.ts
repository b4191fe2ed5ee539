import { pageOf } from "@jawla/domain"
import * as z from "zod"
import { useApiQuery } from "@/hooks/use-api"

const anyPage = pageOf(z.unknown())

function useHasAny(resource: "branches" | "templates" | "users", filters: Record<string, string>) {
  const { data } = useApiQuery([resource, "any"], (api) =>
    api.get(`/${resource}`, anyPage, { ...filters, limit: 1 }),
  )
  return data && data.items.length > 0
}

/** Which of the three things that a first visit needs exist yet; null until that is known. */
export function useSetUp() {
  const branch = useHasAny("branches", { active: "true" })
  const template = useHasAny("templates", { status: "published" })
  const inspector = useHasAny("users", { role: "inspector", active: "true" })
  if (branch === undefined || template === undefined || inspector === undefined) return null
  return { branch, template, inspector }
}
