/// <reference types="node" />
import nativewind from "nativewind/preset"
import type { Config } from "tailwindcss"
import defaultTheme from "tailwindcss/defaultTheme"
import plugin from "tailwindcss/plugin"
import { FONTS, type Palette, PALETTES, RADII, WIDTHS } from "./lib/theme"

const forBrowser = (process.env.NATIVEWIND_OS ?? "web") === "web"
const TRANSLUCENT = ["border", "scrim"]
const IN_RTL_PAGE = ':where(html[dir="rtl"]) &'

function mapValues<Value>(
  table: Record<string, Value>,
  convert: (value: Value, name: string) => string,
) {
  return Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, convert(value, name)]),
  )
}

const px = (size: number) => `${size}px`
const isOpaque = (name: string) => !TRANSLUCENT.includes(name)
const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

/** An opaque colour is kept as its channels, so that a class can thin it: `bg-danger/15`. */
function variables(palette: Palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--${name}`,
      isOpaque(name) ? channels(hex).join(" ") : hex,
    ]),
  )
}

const schemesAndDirections = plugin(({ addBase, addComponents, addVariant }) => {
  addBase({
    ":root": variables(PALETTES.light),
    "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
  })
  // On a phone, nativewind applies Tailwind's own two direction variants in both directions.
  addVariant("mirrored", forBrowser ? IN_RTL_PAGE : "@media (rtl)")
  // A phone swaps a text's left and right in a mirrored layout; a browser has to be told.
  addComponents({
    ".page-aligned": {
      textAlign: "left",
      ...(forBrowser && { [IN_RTL_PAGE]: { textAlign: "right" } }),
    },
  })
})

export default {
  content: [`${__dirname}/app.tsx`, `${__dirname}/{components,navigation,screens}/**/*.{ts,tsx}`],
  presets: [nativewind],
  // `font-medium` and `font-semibold` name families instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(PALETTES.light, (_hex, name) =>
        isOpaque(name) ? `rgb(var(--${name}) / <alpha-value>)` : `var(--${name})`,
      ),
    },
    // Space is in pixels and type in rems, so that only type grows with the reader's text size.
    spacing: mapValues({ ...defaultTheme.spacing }, (size) =>
      size.endsWith("rem") ? px(parseFloat(size) * 16) : size,
    ),
    fontSize: {
      xs: ["0.75rem", "1.125rem"],
      sm: ["0.875rem", "1.3125rem"],
      base: ["1rem", "1.5rem"],
      lg: ["1.125rem", "1.75rem"],
      "2xl": ["1.5rem", "2.25rem"],
      "4xl": ["2.25rem", "3.375rem"],
    },
    extend: {
      fontFamily: FONTS,
      borderRadius: mapValues(RADII, px),
      maxWidth: mapValues(WIDTHS, px),
    },
  },
  plugins: [schemesAndDirections],
} satisfies Config
