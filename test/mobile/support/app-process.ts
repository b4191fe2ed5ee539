const never = () => new Promise<never>(() => {})

/** One run of the app. Once it is killed, its calls to the device do nothing and never return. */
export function createAppProcess() {
  let announceEnd = () => {}

  const running = {
    alive: true,
    /** It is killed when this reaches zero. Entering a call and leaving it each take one. */
    stepsLeft: Infinity,
    ended: new Promise<void>((resolve) => (announceEnd = resolve)),
    kill() {
      running.alive = false
      announceEnd()
    },

    survivesStep() {
      if (running.stepsLeft-- <= 0) running.kill()
      return running.alive
    },

    guard(call) {
      return async (...args) => {
        if (!running.survivesStep()) return never()
        const [result] = await Promise.allSettled([call(...args)])
        if (!running.survivesStep()) return never()
        return result.status === "fulfilled" ? result.value : Promise.reject(result.reason)
      }
    },

    guardAll<Service extends object>(service: Service) {
      const calls = Object.entries(service).map(([name, call]) => [name, running.guard(call)])
      return Object.fromEntries(calls) as Service
    },
  }
  return running
}
