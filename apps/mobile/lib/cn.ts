import { type ClassValue, clsx } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"
import { RADII } from "@/lib/theme"

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(RADII) } } })

/** Joins class names; of two that set the same property, the later one stays. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes))
}
