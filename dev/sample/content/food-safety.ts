import type { SampleSection } from "./criterion"
import { FINDINGS } from "./findings"

export const STORAGE: SampleSection = {
  title_en: "Receiving and storage",
  title_ar: "الاستلام والتخزين",
  criteria: [
    {
      text_en: "Chillers hold food at 5°C or below",
      text_ar: "تحفظ الثلاجات الطعام عند 5°C أو أقل",
      weight: 5,
      photo_required: true,
      finding: FINDINGS.chiller,
    },
    {
      text_en: "Freezers hold food at -18°C or below",
      text_ar: "تحفظ المجمدات الطعام عند -18°C أو أقل",
      weight: 5,
      finding: FINDINGS.freezer,
    },
    {
      text_en: "Raw meat is kept below ready food",
      text_ar: "اللحوم النيئة محفوظة تحت الطعام الجاهز",
      weight: 5,
    },
    {
      text_en: "Opened and prepared food is covered and dated",
      text_ar: "الأطعمة المفتوحة والمحضّرة مغطاة ومؤرخة",
      weight: 4,
      photo_required: true,
      finding: FINDINGS.labels,
    },
    {
      text_en: "The oldest stock is used first (FIFO)",
      text_ar: "يُستخدم المخزون الأقدم أولًا (FIFO)",
      weight: 3,
      finding: FINDINGS.rotation,
    },
    { text_en: "Nothing is past its date", text_ar: "لا توجد أصناف منتهية الصلاحية", weight: 5 },
    { text_en: "Deliveries are checked and logged", text_ar: "التوريدات تُفحص وتُسجّل", weight: 2 },
  ],
}

export const COOKING: SampleSection = {
  title_en: "Preparation and cooking",
  title_ar: "التحضير والطهي",
  criteria: [
    {
      text_en: "Chicken reaches 74°C at its core",
      text_ar: "تبلغ حرارة قلب الدجاج 74°C",
      weight: 5,
    },
    { text_en: "Hot food is held above 60°C", text_ar: "يُحفظ الطعام الساخن فوق 60°C", weight: 4 },
    {
      text_en: "Frozen food thaws in a chiller",
      text_ar: "يُذاب الطعام المجمد في الثلاجة",
      weight: 3,
    },
    {
      text_en: "Boards and knives follow the colour code",
      text_ar: "تُستخدم الألواح والسكاكين بحسب ألوانها",
      weight: 3,
    },
    { text_en: "Salad vegetables are washed", text_ar: "خضار السلطة مغسولة", weight: 3 },
    {
      text_en: "Condition of the frying oil",
      text_ar: "حالة زيت القلي",
      weight: 3,
      max_rating: 5,
      finding: FINDINGS.oil,
    },
    {
      text_en:
        "Orders for guests with an allergy are prepared apart, with clean utensils, and the cook can name the allergens in each dish without looking them up",
      text_ar:
        "تُحضّر طلبات الضيوف المصابين بالحساسية على حدة وبأدوات نظيفة، ويستطيع الطاهي ذكر مسببات الحساسية في كل طبق دون الرجوع إلى القائمة",
      weight: 4,
    },
  ],
}

export const HYGIENE: SampleSection = {
  title_en: "Personal hygiene",
  title_ar: "النظافة الشخصية",
  criteria: [
    {
      text_en: "Hand basins have soap, warm water and paper towels",
      text_ar: "المغاسل مزودة بالصابون والماء الدافئ والمناديل الورقية",
      weight: 5,
      finding: FINDINGS.basin,
    },
    {
      text_en: "Staff wash their hands between tasks",
      text_ar: "يغسل العاملون أيديهم بين مهمة وأخرى",
      weight: 4,
    },
    { text_en: "Hair is covered in the kitchen", text_ar: "الشعر مغطى داخل المطبخ", weight: 2 },
    {
      text_en: "Every food handler has a valid health certificate",
      text_ar: "لدى كل من يتداول الطعام شهادة صحية سارية",
      weight: 4,
      finding: FINDINGS.certificates,
    },
    { text_en: "Cleanliness of uniforms", text_ar: "نظافة الزي", weight: 1, max_rating: 5 },
    { text_en: "Belongings are kept in lockers", text_ar: "الأغراض الشخصية في الخزائن", weight: 1 },
  ],
}
