const { execFileSync } = require("node:child_process")
const { join } = require("node:path")

// Metro does this for a phone. Without it, class names would reach the tests as mere strings.
module.exports = () => {
  const cli = require.resolve("tailwindcss/lib/cli")
  process.env.COMPILED_STYLES = execFileSync(process.execPath, [cli, "--input", "global.css"], {
    cwd: join(__dirname, "../../apps/mobile"),
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  }).toString()
}
