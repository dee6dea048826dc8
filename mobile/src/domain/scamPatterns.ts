/** Phrases that ask for money, an identity document or a secret code, in each interface language. */
import type { UiLanguage } from "../api/types";

interface RequestPattern {
  /** What is asked for. */
  object: RegExp;
  /** A verb of handing over, which the same sentence must contain. Without it `object` suffices. */
  verb?: RegExp;
}

/** The patterns match lower-case text. `\b` works only next to an unaccented Latin letter. */
export const SCAM_PATTERNS: Record<UiLanguage, RequestPattern[]> = {
  en: [
    {
      object: /\b(deposit|fees?|bond|commission|guarantee money|gift ?cards?|bitcoin|usdt)\b/,
      verb: /\b(pay|send|transfer|wire|buy|needs?|required?|must|first|upfront|there is|there.s)\b/,
    },
    { object: /\b(send|lend|loan|wire|transfer) me\b.{0,25}(\d{3}|money|cash|baht|฿)/ },
    { object: /\b(transfer|send|pay)\b.{0,30}\b(to|into) (my|this|our) (bank )?account/ },
    { object: /\b(transfer|send|pay)\b.{0,20}(money|baht|\d{3}).{0,20}\b(first|upfront)\b/ },
    {
      object: /\b(passport|id card|identity card|pink card|work permit|bank ?book|atm card)/,
      verb: /\b(give|send|hand|leave|keep|hold|take|photo|picture|copy|scan|need your)\b/,
    },
    {
      object:
        /\b(otp|pin|cvv|(?<!wi-?fi )password|card number|(?<!(door|gate|dress|post|postal|zip|qr) )code)\b/,
      verb: /\b(send|give|tell|share|forward|read|what is|what.s|need)\b/,
    },
  ],
  fr: [
    {
      object: /\b(caution|acompte|d[ée]p[ôo]t|frais d|commission|cartes?[ -]cadeaux?|arrhes)/,
      verb: /\b(pa[yi]e|verse|vire|envo[iy]|r[èé]gle|ach[èe]te|transf[èé]re|faut|faudra|devez)/,
    },
    { object: /\b(envo[iy]|pr[êe]te|vire|verse)\S*[ -]moi.{0,25}(\d{3}|argent|baht)/ },
    { object: /\b(me pr[êe]ter|m.envoyer|me virer).{0,25}(\d{3}|argent|baht)/ },
    { object: /\b(vire|verse|envo[iy]).{0,40}sur (mon|ce|notre) compte/ },
    {
      object: /\b(passeport|(carte|pi[èe]ce) d.identit|permis de travail|carte bancaire)/,
      verb: /\b(donne|envo[iy]|remet|laisse|garde|conserve|confie|photo|copie|scan)/,
    },
    {
      object:
        /\b(mot de passe(?! (du )?wi)|code(?! (postal|wi|de la porte|d.entr|de l.imm|du portail)))\b/,
      verb: /\b(donne|envo[iy]|dites|dis|communique|transmet|transf[èé]re|partage|quel est)/,
    },
  ],
  th: [
    {
      object: /มัดจำ|เงินประกัน|ค่า(ประกัน|สมัคร|ธรรมเนียม|นายหน้า|ดำเนินการ|ลงทะเบียน|เอกสาร|หัวคิว)/,
      verb: /โอน|จ่าย|ชำระ|วาง|ต้อง|ขอ(?![งบ])|มีค่า|เก็บ/,
    },
    { object: /ยืมเงิน|ขอยืม\s*\d|โอน.{0,25}(มาก่อน|ให้ก่อน|บัญชีนี้|มาให้|ให้หน่อย)/ },
    {
      object: /พาส[ปพ]อร์?ต|หนังสือเดินทาง|บัตร(ประชาชน|ชมพู|เอทีเอ็ม)|ใบอนุญาตทำงาน|สมุดบัญชี/,
      verb: /ส่ง|ขอ(?![งบ])|เก็บ|ยึด|ฝาก|ถ่าย|มาให้/,
    },
    {
      object: /otp|โอทีพี|รหัส(?!\s*(ประตู|ไวไฟ|wi|ไปรษณีย์))|โค้ด/,
      verb: /ส่ง|บอก|ขอ(?![งบ])|แจ้ง|อะไร/,
    },
  ],
  lo: [
    {
      object: /ມັດຈຳ|ເງິນ(ຄ້ຳ)?ປະກັນ|ຄ່າ(ປະກັນ|ສະ(ໝ|ຫມ)ັກ|ທຳນຽມ|ນາຍ(ໜ|ຫນ)້າ|ດຳເນີນ|ລົງທະບຽນ|ເອກະສານ)/,
      verb: /ໂອນ|ຈ່າຍ|ຊຳລະ|ວາງ|ຕ້ອງ|ຂໍ|ມີຄ່າ|ເກັບ/,
    },
    { object: /ຢືມເງິນ|ໂອນ.{0,25}(ມາກ່ອນ|ໃຫ້ກ່ອນ|ບັນຊີນີ້|ມາໃຫ້|ໃຫ້ແດ່)/ },
    {
      object: /[ພປ][າັ]ດ?ສ?ະ?ປອດ|ັງສື(ຜ່ານແດນ|ເດີນທາງ)|ບັດ(ປະຈຳຕົວ|ປະຊາຊົນ|ສີບົວ)|ປຶ້ມບັນຊີ/,
      verb: /ສົ່ງ|ຂໍ|ເກັບ|ຍຶດ|ຝາກ|ຖ່າຍ|ມາໃຫ້/,
    },
    { object: /otp|ລະຫັດ(?!\s*(ປະຕູ|ໄວໄຟ|wi))|ໂຄ້ດ/, verb: /ສົ່ງ|ບອກ|ຂໍ|ແຈ້ງ|ຫຍັງ/ },
  ],
  my: [
    {
      object: /စပေါ်|စရန်|အာမခံ(ငွေ|ကြေး)|ပွဲခ|ဝန်ဆောင်ခ|(မှတ်ပုံတင်|လျှောက်လွှာ|စာရင်းသွင်း)(ကြေး|ခ)/,
      verb: /လွှဲ|ပေး|သွင်း|ပို့|တင်ရ|လို/,
    },
    { object: /(ငွေ|ပိုက်ဆံ|ဘတ်).{0,20}(ချေး|အရင်\s*လွှဲ|ကြို\s*လွှဲ)|ဒီ\s*အကောင့်.{0,25}လွှဲ/ },
    {
      object: /ပ(တ်|ါ)စ်?ပို့|ပတ်စပို့|နိုင်ငံကူး|မှတ်ပုံတင်|ပန်းရောင်ကတ်|ဘဏ်စာအုပ်|passport/,
      verb: /ပို့(ပေး|ပါ(?!တယ်))|ပေးပါ|ပေးရ|ပေးထား|အပ်|သိမ်း|ဓာတ်ပုံ/,
    },
    { object: /otp|(?<!တံခါး\s?)ကု[ဒတ]်|စကားဝှက်|လျှို့ဝှက်နံပါတ်/, verb: /ပို့|ပြော|ပေး/ },
  ],
  ja: [
    {
      object: /保証金|前金|手付|デポジット|預[かり]+金|(登録|紹介|手数)[料費]|ギフト(カード|券)/,
      verb: /振り?込|払|送|入金|必要|買|かかり/,
    },
    { object: /(お金|バーツ|円).{0,10}貸して|(先に|この口座).{0,20}(振り?込んで|送金して)/ },
    {
      object: /パスポート|旅券|身分証|労働許可証|在留カード|通帳|キャッシュカード/,
      verb: /送って|送り|渡し|預[かけ]|保管|写真|コピー/,
    },
    {
      object: /otp|暗証番号|[認確][証認]番号|(?<!(wi-?fi|ドア|玄関)の?)(パスワード|コード)/,
      verb: /教え|送って|伝え|転送|知らせ/,
    },
  ],
  zh: [
    {
      object: /押金|[定订訂]金|保[证證]金|(报名|中介|手续|注册|介绍|手續|仲介)[费費]|礼品卡/,
      verb: /[转轉汇匯付交缴买]|需要|先/,
    },
    {
      object:
        /借我.{0,10}([钱錢铢]|\d{3})|先[转汇打].{0,10}([钱账款铢]|\d{3})|[转汇打]到(这个|我的)[账卡]/,
    },
    {
      object: /[护護]照|身份[证證]|工作[证許许]|[银銀]行卡|存折/,
      verb: /[给給]我|[发發交押扣拍寄]|保管|照片/,
    },
    {
      object: /otp|[验驗][证證][码碼]|(?<!(wi-?fi|门锁|门禁|大门)\s?的?)密[码碼]/,
      verb: /[给給]我|告[诉訴]|[发發]|多少|提供/,
    },
  ],
};
