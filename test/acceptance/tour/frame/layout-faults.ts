/** Runs in the page, so it can use nothing from outside its own body. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET = 48
  const ROLES = ["button", "link", "radio", "checkbox", "switch", "tab", "menuitem", "option"]
  const TARGETS = `button, a[href], input, textarea, ${ROLES.map((role) => `[role=${role}]`).join()}`

  const nameOf = (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`
  const hasOwnText = (element: Element) =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim())

  function sticksOut(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect()
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === "visible") continue
      const edge = parent.getBoundingClientRect()
      if (left < edge.left - 1 || right > edge.right + 1) return true
    }
    return left < -1 || right > innerWidth + 1
  }

  const spills = (element: Element) =>
    getComputedStyle(element).overflowX === "visible" &&
    element.scrollWidth > element.clientWidth + 2

  const faults =
    document.documentElement.scrollWidth > innerWidth ? ["the page scrolls sideways"] : []
  for (const element of document.body.querySelectorAll("*")) {
    const isText = hasOwnText(element)
    const isTarget = element.matches(TARGETS)
    if (!isText && !isTarget) continue
    const isShown = element.checkVisibility({ visibilityProperty: true, opacityProperty: true })
    if (!isShown || element.closest("[aria-hidden=true], [inert]")) continue

    if (sticksOut(element) || (isText && spills(element))) {
      faults.push(`${nameOf(element)} overflows sideways`)
    }
    const { width, height } = element.getBoundingClientRect()
    // A week of full-size days is wider than the narrowest phone.
    const isCrampedDay = innerWidth < 7 * MIN_TARGET && element.closest("[data-testid=days]")
    if (isTarget && Math.round(isCrampedDay ? height : Math.min(width, height)) < MIN_TARGET) {
      faults.push(`${nameOf(element)} is a target of ${Math.round(width)}×${Math.round(height)}`)
    }
  }
  return faults
}
