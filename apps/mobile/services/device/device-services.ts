import type { CrashReporter } from "./crash-reporter"
import type { DocumentFiles } from "./document-files"
import type { KeyValueStore } from "./key-value-store"
import type { LayoutDirection } from "./layout-direction"
import type { NetworkMonitor } from "./network-monitor"
import type { PhotoSource } from "./photo-source"
import type { TokenVault } from "./token-vault"

/** What an entry point builds and hands to the app. */
export interface DeviceServices {
  apiUrl: string
  storage: KeyValueStore
  tokens: TokenVault
  files: DocumentFiles
  photoSource: PhotoSource
  network: NetworkMonitor
  direction: LayoutDirection
  crashes: CrashReporter
  /** Calls back on each return to the foreground. Returns its own undo. */
  onForeground(listener: () => void): () => void
  newId(): string
  /** The device's own clock, in milliseconds, which may be wrong. */
  now(): number
}
