import { startBundler } from "./bundler"
import { assertPortFree } from "./ports"
import { TEST_LOGINS, TEST_PASSWORD } from "./sample/content/people"
import { startDevServer } from "./server/start"
import { readDevSettings } from "./settings"

function printWelcome(appPort: number, apiUrl: string, hasSample: boolean): void {
  console.log(`\nJawla is at http://localhost:${appPort} (the first page takes a minute to build).`)
  console.log(`Its API is at ${apiUrl}. Mail is printed here. Ctrl-C stops both.\n`)
  if (!hasSample) return
  console.log(`Test logins, all with the password ${TEST_PASSWORD}`)
  for (const [role, email] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${role.replace("_", " ").padEnd(16)}${email}`)
  }
  console.log()
}

async function run(): Promise<void> {
  const { appPort, server: settings } = await readDevSettings()
  await assertPortFree("PORT", settings.HOST, settings.PORT)
  await assertPortFree("APP_PORT", "localhost", appPort)

  const server = await startDevServer(settings)
  const bundler = startBundler(appPort, server.url)
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, bundler.stop)
  if (await bundler.isServing()) printWelcome(appPort, server.url, server.hasSample)

  const [exitCode] = await bundler.exited
  await server.close()
  process.exitCode = exitCode
}

run().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
