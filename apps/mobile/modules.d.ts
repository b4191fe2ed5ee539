declare module "*.css"

declare module "*.png" {
  const asset: number
  export default asset
}

declare module "intl-pluralrules"

declare module "nativewind/preset" {
  import type { Config } from "tailwindcss"

  const preset: Config
  export default preset
}
