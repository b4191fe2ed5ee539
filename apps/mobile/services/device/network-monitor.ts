/** A hint only: the system is sometimes wrong in both directions. */
export interface NetworkMonitor {
  /** Reports the present state soon after subscribing, then each change. Returns its own undo. */
  subscribe(listener: (online: boolean) => void): () => void
}
