import type { ArabicFor } from "@/locales/arabic-for"
import type { report as english } from "@/locales/en/report"

export const report: ArabicFor<typeof english> = {
  summary: "ملخص الزيارة",
  submit: "اعتماد الزيارة",
  submitIsFinal: "لا يمكن تعديل الإجابات والصور بعد الاعتماد.",
  submitted: "تم اعتماد الزيارة",
  submittedOffline: "تم اعتماد الزيارة، وستُرسل فور عودة الاتصال.",
  score: "الدرجة",
  threshold: "درجة الاجتياز {{threshold}}",
  noScore: "لا توجد إجابات تدخل في حساب الدرجة.",
  previous: "الزيارة السابقة: {{score}} في {{date}}",
  ownPrevious: "زيارتك السابقة: {{score}} في {{date}}",
  counts: {
    failed: "المخالفات",
    notApplicable: "لا ينطبق",
    photos: "الصور",
    items: "الإجراءات",
  },
  sectionScores: "درجات الأقسام",
  findings: "المخالفات",
  noFindings: "لم تُسجَّل أي مخالفة.",
  repeat: "مخالفة متكررة",
  plan: "الخطة التصحيحية",
  planProgress: "أُنجز {{finished}} من {{total}}، وتم التحقق من {{verified}} منها",
  noItems: "لم يُضف أي إجراء تصحيحي.",
  answers: "جميع الإجابات",
  lateWork: {
    title: "خارج هذا التقرير",
    message: "أُدخل ما يلي على هذا الجهاز بعد اعتماد الزيارة من جهاز آخر.",
  },
}
