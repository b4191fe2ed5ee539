import type { ArabicFor } from "@/locales/arabic-for"
import type { home as english } from "@/locales/en/home"

export const home: ArabicFor<typeof english> = {
  greeting: "مرحبًا، {{name}}",
  schedule: "جدولة زيارة",
  newVisit: "زيارة جديدة",
  exactly: "{{number}}",
  moreThan: "{{number}}+",
  counts: {
    my_open_items: "إجراءاتي المفتوحة",
    items_to_verify: "بانتظار التحقق",
    open_requests: "الطلبات المفتوحة",
  },
  groups: {
    today: "زيارات اليوم",
    overdue: "الزيارات المتأخرة",
    upcoming: "الزيارات القادمة",
  },
  emptyGroup: "لا توجد زيارات.",
  noVisits: {
    title: "لا توجد زيارات مجدولة",
    inspector: "تظهر هنا الزيارات التي يسندها إليك مسؤول العمليات.",
    branch_manager: "تظهر هنا زيارات فروعك بعد جدولتها.",
    operations: "اختر الفرع ونموذج التقييم والمفتش لجدولة زيارة.",
  },
  setUp: {
    title: "استعد لزيارتك الأولى",
    branch: {
      title: "إضافة فرع",
      detail: "المواقع التي ستُقيَّم",
    },
    template: {
      title: "نشر نموذج تقييم",
      detail: "المعايير التي تُحتسب بها الدرجة",
    },
    inspector: {
      title: "دعوة مفتش جودة",
      detail: "ومعه مديرو الفروع",
    },
  },
}
