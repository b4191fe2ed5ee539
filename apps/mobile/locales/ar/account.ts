import type { ArabicFor } from "@/locales/arabic-for"
import type { account as english } from "@/locales/en/account"

export const account: ArabicFor<typeof english> = {
  tagline: "قيّم فروعك ولو دون اتصال، وتابع كل مخالفة حتى تُعالج.",
  email: "البريد الإلكتروني",
  password: "كلمة المرور",
  newPassword: "كلمة المرور الجديدة",
  setPassword: "حفظ كلمة المرور والدخول",
  signIn: {
    title: "تسجيل الدخول",
    intro: "استخدم بريدك الإلكتروني في العمل.",
    ended: "انتهت جلستك. سجّل الدخول من جديد، وما لم يُرسل من عملك محفوظ على هذا الجهاز.",
  },
  code: {
    label: "رمز التحقق",
    hint: "الأرقام الثمانية الواردة في الرسالة، وهي صالحة لمدة ساعة.",
    send: "إرسال الرمز",
    sendAgain: "إرسال رمز جديد",
    sentAgain: "راجع بريدك للحصول على الرمز الجديد.",
  },
  invitation: {
    link: "قبول دعوة",
    title: "قبول الدعوة",
    intro: "أدخل الرمز الوارد في رسالة الدعوة واختر كلمة مرور.",
  },
  reset: {
    link: "نسيت كلمة المرور؟",
    title: "إعادة تعيين كلمة المرور",
    askIntro: "سنرسل إلى بريدك رمزًا لتعيين كلمة مرور جديدة.",
    intro: "إن كان لهذا البريد حساب فسيصله رمز التحقق خلال لحظات.",
  },
  organization: {
    title: "تسجيل منشأة",
    askIntro: "سنرسل أولًا رمزًا إلى بريدك للتحقق منه.",
    intro: "أدخل الرمز الذي أرسلناه إلى {{email}}.",
    name: "اسم المنشأة",
    yourName: "اسمك",
  },
  timeZone: {
    label: "المنطقة الزمنية",
    hint: "يُحتسب بها تأخر الزيارات والإجراءات التصحيحية.",
    device: "توقيت هذا الجهاز",
    cities: {
      "Asia/Riyadh": "الرياض",
      "Asia/Dubai": "دبي",
      "Asia/Kuwait": "الكويت",
      "Asia/Qatar": "الدوحة",
      "Asia/Bahrain": "المنامة",
      "Asia/Muscat": "مسقط",
      "Asia/Amman": "عمّان",
      "Africa/Cairo": "القاهرة",
    },
  },
}
