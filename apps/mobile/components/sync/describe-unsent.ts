import type { TFunction } from "i18next"
import type { QueueRow } from "@/services/sync/views/types"

const COUNTED = ["answers", "photos", "comments", "changes"] as const

/** What the server does not have yet, one phrase for each kind of thing. */
export function describeUnsent(t: TFunction, { type, unsent }: QueueRow): string[] {
  return [
    ...(unsent.creation ? [t(`sync.unsent.creation.${type}`)] : []),
    ...COUNTED.filter((kind) => unsent[kind] > 0).map((kind) =>
      t(`sync.unsent.${kind}`, { count: unsent[kind] }),
    ),
    ...(unsent.submit ? [t("sync.unsent.submit")] : []),
  ]
}
