import type { OfflinePack } from "@jawla/domain"
import type { JsonFolder } from "@/services/sync/storage/json-folder"

type Listings = Pick<OfflinePack, "branches" | "people">
export type Directory = Awaited<ReturnType<typeof openDirectory>>

const FILE_NAME = "listings"

/** The branches and people that pickers offer without a connection. */
export async function openDirectory(folder: JsonFolder<Listings>) {
  let listings = await folder.read(FILE_NAME).catch(() => undefined)
  let filed = listings

  return {
    /** False until the first fetch-ahead on this device. */
    isFetched: () => listings !== undefined,
    branches: () => listings?.branches ?? [],
    people: () => listings?.people ?? [],

    async replace({ branches, people }: Listings) {
      const fetched = { branches, people }
      listings = fetched
      if (JSON.stringify(fetched) !== JSON.stringify(filed)) await folder.write(FILE_NAME, fetched)
      filed = fetched
    },
  }
}
