import type { ArabicFor } from "@/locales/arabic-for"
import type { visits as english } from "@/locales/en/visits"

export const visits: ArabicFor<typeof english> = {
  statuses: {
    scheduled: "مجدولة",
    in_progress: "قيد التنفيذ",
    completed: "مكتملة",
    cancelled: "ملغاة",
  },
  overdue: "متأخرة",
  passed: "ناجحة",
  notPassed: "غير ناجحة",
}
