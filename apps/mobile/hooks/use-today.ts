import { type Day, dayIn } from "@jawla/domain"
import { useSyncExternalStore } from "react"
import { useProfile, useWorkspace } from "@/context/session"

const CHECK_EVERY_MS = 30_000

/** The organization's date, which need not be the device's. */
export function useToday(): Day {
  const { clock, device } = useWorkspace()
  const timeZone = useProfile().organization.time_zone

  function subscribe(check: () => void) {
    const timer = setInterval(check, CHECK_EVERY_MS)
    const stopListening = device.onForeground(check)
    return () => {
      clearInterval(timer)
      stopListening()
    }
  }

  return useSyncExternalStore(subscribe, () => dayIn(timeZone, clock.now()))
}
