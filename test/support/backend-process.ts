import { spawn } from "node:child_process"
import { once } from "node:events"
import { readFileSync } from "node:fs"

const root = new URL("../../", import.meta.url)
const startCommand = JSON.parse(readFileSync(new URL("package.json", root), "utf8")).scripts.start

/** Runs the command of `npm start`. Rejects with its exit code and output if it will not start. */
export async function spawnBackend(env) {
  const child = spawn("sh", ["-c", startCommand], {
    cwd: root,
    env: { ...process.env, ...env, LOG_LEVEL: "info" },
  })
  const exit = once(child, "close").then(([code]) => code)
  let output = ""
  child.stdout.on("data", (chunk) => (output += chunk))
  child.stderr.on("data", (chunk) => (output += chunk))

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function findAddress() {
      const address = output.match(/listening at (http[^"]+)"/)?.[1]
      if (!address) return
      child.stdout.off("data", findAddress)
      resolve(address)
    })
    void exit.then((code) => reject(new Error(`Exit code ${code}\n${output}`)))
  })

  return {
    url,
    child,
    output: () => output,
    /** Gives the exit code. */
    stop(signal = "SIGTERM") {
      child.kill(signal)
      return exit
    },
  }
}
