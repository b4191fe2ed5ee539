import type { ArabicFor } from "@/locales/arabic-for"
import type { followUps as english } from "@/locales/en/follow-ups"

export const followUps: ArabicFor<typeof english> = {
  statuses: {
    open: "مفتوح",
    in_progress: "قيد التنفيذ",
    done: "منجز",
    verified: "تم التحقق",
    reopened: "أُعيد فتحه",
    resolved: "تمت المعالجة",
    closed: "مغلق",
  },
  moves: {
    open: "إعادة الفتح",
    in_progress: "بدء التنفيذ",
    done: "تأكيد الإنجاز",
    verified: "التحقق والإغلاق",
    reopened: "إعادة الفتح",
    resolved: "تأكيد المعالجة",
    closed: "التأكيد والإغلاق",
  },
  moved: "الحالة: {{status}}",
  verify: {
    title: "تأكيد التحقق من الإجراء؟",
    message: "يُغلق الإجراء بعد التحقق، ولا يمكن تعديله أو إعادة فتحه.",
  },
  priorities: { low: "منخفضة", medium: "متوسطة", high: "عالية" },
  highPriority: "أولوية عالية",
  overdue: "متأخر",
  due: "الاستحقاق {{date}}",
  dueToday: "الاستحقاق اليوم",
  unassigned: "غير مسند",
  assign: "إسناد",
  assigned: "تم الإسناد إلى {{name}}",
  saved: "تم حفظ التعديلات",
  fields: {
    title: "العنوان",
    description: "الوصف",
    branch: "الفرع",
    assignee: "المسؤول عن التنفيذ",
    priority: "الأولوية",
    dueDate: "تاريخ الاستحقاق",
    status: "الحالة",
  },
  filters: {
    anyStatus: "كل الحالات",
    outstanding: "غير منجز",
    noMatches: "جرّب تخفيف التصفية.",
  },
  timeline: {
    title: "سجل المتابعة",
    raised: "أُنشئ بواسطة {{name}}",
    moved: "غُيّرت الحالة بواسطة {{name}}",
    unavailable: "قد لا تظهر بعض التعليقات قبل الاتصال بالخادم.",
    comment: "إضافة تعليق",
    send: "إرسال",
  },
}
