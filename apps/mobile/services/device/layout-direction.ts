export type Direction = "ltr" | "rtl"

export interface LayoutDirection {
  /** The direction that the running app is laid out in. */
  current(): Direction
  /**
   * Call it at launch and on each switch. A phone reloads the app, at most once, when the
   * direction differs, so whatever must survive is saved first.
   */
  apply(direction: Direction): Promise<void>
}
