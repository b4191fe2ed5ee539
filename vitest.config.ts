import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
  test: {
    include: ["test/{domain,backend,mobile,contract,build}/**/*.test.ts"],
    // Much of a test is waiting for PostgreSQL, so no core is held back.
    maxWorkers: "100%",
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
})
