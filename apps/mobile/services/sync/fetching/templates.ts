import { type TemplateDetail, templateDetailSchema } from "@jawla/domain"
import type { ApiClient } from "@/services/api/api-client"
import type { JsonFolder } from "@/services/sync/storage/json-folder"

export type Templates = ReturnType<typeof createTemplates>

/**
 * The templates of visits. A published version never changes, so each is fetched once. They are
 * kept as files, because a large one would not fit under one key of the store.
 */
export function createTemplates(api: ApiClient, folder: JsonFolder<TemplateDetail>) {
  const loads = new Map<string, Promise<TemplateDetail>>()
  const filed = new Set<string>()

  async function readOrFetch(id: string): Promise<TemplateDetail> {
    const kept = await folder.read(id).catch(() => undefined)
    if (kept) filed.add(id)
    return kept ?? api.get(`/templates/${id}`, templateDetailSchema)
  }

  function load(id: string): Promise<TemplateDetail> {
    const loading = loads.get(id) ?? readOrFetch(id)
    loads.set(id, loading)
    loading.catch(() => loads.delete(id))
    return loading
  }

  return {
    load,

    async keep(id: string) {
      const template = await load(id)
      if (!filed.has(id)) await folder.write(id, template)
      filed.add(id)
    },

    async prune(isNeeded: (id: string) => boolean) {
      for (const id of await folder.names()) {
        if (isNeeded(id)) continue
        filed.delete(id)
        await folder.remove(id)
      }
    },
  }
}
