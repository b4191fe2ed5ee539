import type { ArabicFor } from "@/locales/arabic-for"
import type { actionItems as english } from "@/locales/en/action-items"

export const actionItems: ArabicFor<typeof english> = {
  title: "إجراء تصحيحي",
  new: "إجراء تصحيحي جديد",
  edit: "تعديل الإجراء التصحيحي",
  raised: "تمت إضافة الإجراء التصحيحي",
  scope: "نطاق الإجراءات",
  scopes: { mine: "إجراءاتي", branch: "الفرع", all: "الكل", to_verify: "للتحقق" },
  choose: "اختر إجراءً لعرض تفاصيله",
  unverified: "غير مغلق",
  dueFilters: {
    any: "أي تاريخ",
    overdue: "متأخر",
    today: "مستحق اليوم",
    week: "خلال ٧ أيام",
    month: "خلال ٣٠ يومًا",
  },
  empty: {
    mine: {
      title: "لا توجد إجراءات مسندة إليك",
      message: "تظهر هنا الإجراءات التصحيحية المطلوب منك تنفيذها.",
    },
    branch: {
      title: "لا توجد إجراءات مفتوحة في فروعك",
      message: "أضف إجراءً تصحيحيًا متى وجدت ما يحتاج إلى معالجة.",
    },
    all: {
      title: "لا توجد إجراءات قيد المتابعة",
      message: "أضف إجراءً من مخالفة في زيارة، أو إجراءً مستقلًا.",
    },
    to_verify: {
      title: "لا شيء بانتظار التحقق",
      message: "تظهر هنا الإجراءات بعد إنجازها لتتحقق منها.",
    },
  },
  finding: "المخالفة",
  openVisit: "عرض الزيارة",
}
