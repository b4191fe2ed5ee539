import type { Locale } from "@jawla/domain"
import type { SceneName } from "../photos/scenes"

export type Words = Record<Locale, string>

/** What an inspector writes when a criterion fails, and the action item that follows. */
export interface Finding {
  seen: Words
  fix: Words
  scene?: SceneName
}

export const FINDINGS = {
  chiller: {
    scene: "chiller",
    seen: {
      en: "Walk-in chiller reads 9°C. The door seal is torn along the bottom.",
      ar: "حرارة غرفة التبريد 9°C، وعازل الباب ممزق من الأسفل.",
    },
    fix: { en: "Replace the walk-in chiller's door seal", ar: "استبدال عازل باب غرفة التبريد" },
  },
  freezer: {
    scene: "freezer",
    seen: {
      en: "Freezer reads -11°C, with thick ice on the fan guard.",
      ar: "حرارة الفريزر -11°C، والثلج متراكم على غطاء المروحة.",
    },
    fix: {
      en: "Defrost the freezer and bring it back to -18°C",
      ar: "إذابة ثلج الفريزر وإعادة حرارته إلى -18°C",
    },
  },
  labels: {
    scene: "shelves",
    seen: {
      en: "Several tubs of garlic sauce and tahini have no date label.",
      ar: "عدة عبوات من صلصة الثوم والطحينة بلا ملصق تاريخ.",
    },
    fix: {
      en: "Discard undated sauces and brief the prep team",
      ar: "إتلاف الصلصات غير المؤرخة وتنبيه فريق التحضير",
    },
  },
  rotation: {
    seen: {
      en: "This week's rice is stacked in front of last month's.",
      ar: "أرز هذا الأسبوع مرصوص أمام أرز الشهر الماضي.",
    },
    fix: { en: "Restack the dry store, oldest first", ar: "FIFO: إعادة ترتيب المستودع الجاف" },
  },
  oil: {
    scene: "fryer",
    seen: { en: "Oil in the fryer is dark and foaming.", ar: "زيت القلاية داكن وتعلوه رغوة." },
    fix: { en: "Change the fryer oil and test it daily", ar: "تغيير زيت القلاية وفحصه يوميًا" },
  },
  basin: {
    scene: "basin",
    seen: {
      en: "No soap or paper towels at the basin beside the grill.",
      ar: "لا صابون ولا مناديل ورقية عند المغسلة المجاورة للشواية.",
    },
    fix: {
      en: "Restock the hand basins at each shift change",
      ar: "تزويد المغاسل بمستلزماتها مع بداية كل وردية",
    },
  },
  certificates: {
    seen: {
      en: "Two cooks' health certificates ran out last month.",
      ar: "انتهت الشهادة الصحية لاثنين من الطهاة الشهر الماضي.",
    },
    fix: { en: "Renew the expired health certificates", ar: "تجديد الشهادات الصحية المنتهية" },
  },
  drain: {
    scene: "floor",
    seen: {
      en: "Water is standing around the drain in the dishwashing area.",
      ar: "مياه راكدة حول المصرف في منطقة غسل الأواني.",
    },
    fix: { en: "Clear the dishwashing area's drain", ar: "تسليك مصرف منطقة غسل الأواني" },
  },
  hood: {
    seen: {
      en: "Grease is dripping from the filters above the grill.",
      ar: "الدهون تقطر من المرشحات فوق الشواية.",
    },
    fix: { en: "Deep-clean the hood and its filters", ar: "تنظيف الشفاط ومرشحاته تنظيفًا عميقًا" },
  },
  ceiling: {
    scene: "ceiling",
    seen: {
      en: "A damp patch is spreading beside the air vent.",
      ar: "بقعة رطوبة تتسع بجوار فتحة التكييف.",
    },
    fix: {
      en: "Trace the leak and replace the ceiling tile",
      ar: "معالجة التسرب واستبدال بلاطة السقف",
    },
  },
  extinguisher: {
    scene: "extinguisher",
    seen: {
      en: "Delivery boxes are stacked in front of the extinguisher.",
      ar: "صناديق التوريد مكدسة أمام طفاية الحريق.",
    },
    fix: { en: "Keep the way to the extinguisher clear", ar: "إخلاء الطريق إلى طفاية الحريق" },
  },
  waiting: {
    seen: {
      en: "Three of five timed orders took more than 15 minutes.",
      ar: "ثلاثة طلبات من خمسة استغرقت أكثر من ربع ساعة.",
    },
    fix: { en: "Add a second packer at lunchtime", ar: "إضافة موظف تغليف ثانٍ في وقت الغداء" },
  },
} satisfies Record<string, Finding>
