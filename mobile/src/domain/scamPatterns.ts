/** Phrases that ask for money, an identity document or a secret code, in each interface language. */
import type { UiLanguage } from "../api/types";

interface RequestPattern {
  /** What is asked for. */
  object: RegExp;
  /** A verb of handing over, which the same sentence must contain. Without it `object` suffices. */
  verb?: RegExp;
}

/**
 * Each language lists, in order: fees, transfers and loans, documents, then codes and card details.
 * The patterns match lower-case text in which every digit is 0, so `\d{3}` is an amount.
 * `\b` works only next to an unaccented Latin letter.
 */
export const SCAM_PATTERNS: Record<UiLanguage, RequestPattern[]> = {
  en: [
    {
      object:
        /\b(deposit|fees?|bond|commission|guarantee money|gift ?cards?|bitcoin|usdt|crypto)\b/,
      verb: /\b(pay|paid|send|transfer|wire|buy|needs?|require[ds]?|must|first|upfront|there is|there.s|charge|refundable)\b|\d{3}/,
    },
    {
      object:
        /\b(uniform|training|registration|processing|paperwork|visa|medical|background check|(reserve|secure|hold) (the|your))\b/,
      verb: /\b(needs?|costs?|pay|send|transfer)\b.{0,25}(\d{3}|money)|\b(pay for|must pay|have to pay)\b/,
    },
    {
      object:
        /\b(send|lend|loan|wire|transfer|advance) (me|us)\b.{0,25}(\d{3}|money|cash|baht|฿|salary|fare)/,
    },
    {
      object:
        /\bborrow\b.{0,20}(\d{3}|money|cash)|\b(need|have|get|send|give me) an advance\b|\btop.?up my\b/,
    },
    {
      object:
        /\b(transfer|send|pay)\b.{0,30}\b(to|into) (my|this|our) (bank )?(account|number|wallet|promptpay)/,
    },
    {
      object:
        /\b(transfer|send|pay)\b.{0,20}(money|baht|fare|\d{3}).{0,25}\b(first(?! month)|up ?front|in advance|back|now)\b/,
    },
    {
      object:
        /\b(scan|pay)\b.{0,15}\bthis (qr|link)|\bsend (back )?the (difference|extra)|\b(please|pls|must) (send|transfer|wire) ฿?\d{3}/,
    },
    {
      object:
        /\b(passport|(id|identity|pink|atm|bank) card|bank ?book|(your|ur) (id|papers)\b|(your|original) documents)/,
      verb: /\b(give|send|hand|leave|keeps?|kept|holds?|held|take|stays?|photo|pic|picture|selfie|copy|scan|upload|need your)\b/,
    },
    {
      object: /\bwork permit/,
      verb: /\b(give me|send|hand|leave|keep|hold|stays?|photo|picture)\b/,
    },
    {
      object:
        /\b(otp|pin|cvv|pass(word|code)|log-?in|card (number|details)|bank (login|password)|(?<!qr )code|(\d|four|six)[ -](digits?|numbers))\b/,
      verb: /\b(send|give|tell|share|forward|read|what is|what.s|need|enter|type|reply|screenshot)\b/,
    },
    {
      object: /\b(numbers?|digits)\b.{0,30}\b(sms|received|just got|on the back)\b/,
      verb: /\b(send|give|tell|read)\b/,
    },
    { object: /\byou(.ll| will) (get|receive)\b.{0,30}\b(otp|code|digits?|\d numbers)\b/ },
  ],
  fr: [
    {
      object:
        /\b(caution|acompte|d[ée]p[ôo]t|frais d|commission|cartes?[ -]cadeaux?|arrhes|coupons?|uniforme)/,
      verb: /\b(pa[yi]e|verse|vire|envo[iy]|r[èé]gle|ach[èe]te|transf[èé]re|faut|faudra|devez|demand|exig)|\d{3}/,
    },
    {
      object: /\b(envo[iy]|pr[êe]te|vire|verse|avance)\S*[ -](moi|nous).{0,25}(\d{3}|argent|baht)/,
    },
    {
      object:
        /\b(me (pr[êe]ter|virer|d[ée]panner)|m.envoyer|avancer|emprunter).{0,25}(\d{3}|argent|baht|salaire|billet)/,
    },
    {
      object:
        /\b(faut|faudra|devez|dois|merci de) (d.abord )?(payer|verser|virer|r[ée]gler)|\b(payez|versez|virez|r[ée]glez)\b.{0,20}\d{3}/,
    },
    {
      object:
        /\b(vire|verse|envo[iy]).{0,40}sur (mon|ce|notre) compte|\b(besoin d.|me faire )une avance/,
    },
    {
      object:
        /\b(passeport|(carte|pi[èe]ce) d.identit|permis de travail|carte (bancaire|rose)|[vt][oe]s papiers|originaux)/,
      verb: /\b(donne|envo[iy]|remet|laisse|gard|conserv|confi[eo]|reste|photo|copie|scan|selfie)/,
    },
    {
      object:
        /\b(mot de passe|code|otp|cryptogramme|identifiants|(\d|quatre|six|trois) chiffres|num[ée]ro de (votre |ta )?carte)\b/,
      verb: /\b(donne|envo[iy]|renvo[iy]|dites|di(s|re)\b|communique|transmet|transf[èé]re|partage|quel est|besoin|lis|saisi|indique)/,
    },
    { object: /\b(allez recevoir|recevrez)\b.{0,30}\b(code|chiffres)\b/ },
  ],
  th: [
    {
      object:
        /มัดจำ|เงิน(ค้ำ|ประกัน)|บัตรเติมเงิน|ค่า(ประกัน|สมัคร|ธรรมเนียม|นายหน้า|ดำเนินการ|ลงทะเบียน|เอกสาร|หัวคิว|ชุด|อบรม|จอง|วีซ่า|ตรวจ|แรกเข้า|สมาชิก|ปลดล็อ)/,
      verb: /โอน|จ่าย|ชำระ|วาง|ต้อง|ขอ|มีค่า|เก็บ|ซื้อ|\d{3}/,
    },
    {
      object: /ยืม(เงิน|ตัง|.{0,10}\d{3})|ขอ(เบิก|เงิน(?!เดือน)|ค่า(รถ|ตั๋ว|เดินทาง))|เบิก.{0,20}(ล่วงหน้า|ก่อน)/,
    },
    {
      object:
        /โอน.{0,25}(มาก่อน|ให้ก่อน|บัญชีนี้|เบอร์นี้|มาให้|ให้หน่อย|คืน|มาที่)|(ต้อง|ช่วย|รบกวน)(โอน|จ่าย).{0,20}\d{3}|สแกน.{0,15}จ่าย/,
    },
    {
      object:
        /พาส[ปพ]อร์?ต|passport|หนังสือเดินทาง|บัตร(ประชาชน|\s?ปชช|ชมพู|เอทีเอ็ม)|ใบอนุญาตทำงาน|สมุดบัญชี|เอกสารตัวจริง/,
      verb: /ส่ง|ขอ|เก็บ|ยึด|ฝาก|ถ่าย|มาให้|ไว้(ที่|กับ)/,
    },
    {
      object:
        /otp|โอทีพี|รหัส|โค้ด|พาสเวิร์ด|เลข\s*(\d|หก|สี่|สาม)\s*(ตัว|หลัก)|เลข(หน้า|หลัง)?บัตร|เลข.{0,15}(sms|ข้อความ)/,
      verb: /ส่ง|บอก|ขอ|แจ้ง|อะไร|อ่าน|กรอก|แคป/,
    },
  ],
  lo: [
    {
      object:
        /ມັດຈຳ|ເງິນ(ຄ້ຳ|ປະກັນ)|ບັດເຕີມເງິນ|ຄ່າ(ປະກັນ|ສະ(ໝ|ຫມ)ັກ|ທຳນຽມ|ນາຍ(ໜ|ຫນ)້າ|ດຳເນີນ|ລົງທະບຽນ|ເອກະສານ|ຊຸດ|ເຄື່ອງແບບ|ອົບຮົມ|ຝຶກ|ຈອງ|ວີຊາ|ກວດ|ສະມາຊິກ)/,
      verb: /ໂອນ|ຈ່າຍ|ຊຳລະ|ວາງ|ຕ້ອງ|ຂໍ|ມີຄ່າ|ເກັບ|ຊື້|\d{3}/,
    },
    { object: /ຢືມ(ເງິນ|.{0,10}\d{3})|ຂໍ(ເບີກ|ເງິນ(?!ເດືອນ)|ຄ່າ(ລົດ|ປີ້|ເດີນທາງ))|ເບີກ.{0,20}(ລ່ວງ|ກ່ອນ)/ },
    {
      object:
        /ໂອນ.{0,25}(ມາກ່ອນ|ໃຫ້ກ່ອນ|ບັນຊີນີ້|ເບີນີ້|ມາໃຫ້|ໃຫ້ແດ່|ຄືນ)|(ຕ້ອງ|ຊ່ວຍ|ລົບກວນ)(ໂອນ|ຈ່າຍ).{0,20}\d{3}|ສະແກນ.{0,15}ຈ່າຍ/,
    },
    {
      object:
        /[ພປ][າັ]ດ?ສ?ະ?ປ[ອໍ]|passport|ັງສື(ຜ່ານແດນ|ເດີນທາງ)|ບັດ(ປະຈຳ(ຕົວ|ໂຕ)|ປະຊາຊົນ|ສີບົວ|ເອທີເອັມ)|ປຶ້ມບັນຊີ|ໃບອະນຸຍາດເຮັດວຽກ|ເອກະສານ(ຕົວຈິງ|ຕົ້ນສະບັບ)/,
      verb: /ສົ່ງ|ຂໍ|ເກັບ|ຍຶດ|ຝາກ|ຖ່າຍ|ມາໃຫ້|ໄວ້(ນຳ|ກັບ)/,
    },
    {
      object: /otp|ລະຫັດ|ໂຄ້ດ|ເລກ\s*(\d|ຫົກ|ສີ່|ສາມ)\s*(ໂຕ|ຕົວ|ຫຼັກ)|ເລກ(ໜ້າ|ຫຼັງ)?ບັດ|ເລກ.{0,15}(sms|ຂໍ້ຄວາມ)/,
      verb: /ສົ່ງ|ບອກ|ຂໍ|ແຈ້ງ|ຫຍັງ|ອ່ານ|ປ້ອນ/,
    },
  ],
  my: [
    {
      object:
        /စပေါ်|စရန်|အာမခံ(ငွေ|ကြေး)|ပွဲခ|ဝန်ဆောင်ခ|(မှတ်ပုံတင်|လျှောက်လွှာ|စာရင်းသွင်း|ယူနီဖောင်း|ဝတ်စုံ|သင်တန်း|ဗီဇာ|ဆေးစစ်|စာရွက်စာတမ်း|အေးဂျင့်)\s?(ကြေး|ခ|ဖိုး)/,
      verb: /လွှဲ|ပေး|သွင်း|ပို့|တင်ရ|လို|ဆောင်ရ|\d{3}/,
    },
    { object: /(ငွေ|ပိုက်ဆံ|ဘတ်|\d{3}).{0,20}(ချေး|(အရင်|ကြို|ပြန်)\s*(လွှဲ|ပေး|သွင်း))|ဒီ\s*အကောင့်.{0,25}လွှဲ/ },
    { object: /ကြို\s*ထုတ်|(ကားခ|လမ်းစရိတ်|ခရီးစရိတ်|\d{3}).{0,20}(လွှဲ|ပို့)(ပေး)?ပါ(?!မယ်|တယ်)/ },
    {
      object: /ပ(တ်|ါ)စ်?ပို့|ပတ်စပို့|နိုင်ငံကူး|မှတ်ပုံတင်|ပန်းရောင်ကတ်|ဘဏ်စာအုပ်|စာအုပ်အနီ|မူရင်း|ပါမစ်|passport/,
      verb: /ပို့(ပေး|ပါ(?!တယ်))|ပေးပါ(?!မယ်)|ပေးရ|ပေးထား|(?<!လို)အပ်|သိမ်း|ယူထား|ထားခဲ့|ဓာတ်ပုံ/,
    },
    {
      object:
        /otp|pin\b|code|password|ကု[ဒတ]်|စကားဝှက်|(လျှို့ဝှက်|ကတ်|ပင်)\s?နံပါတ်|(ဂဏန်း|နံပါတ်)\s*(\d|ခြောက်|လေး)\s*လုံး/,
      verb: /ပို့|ပြော|ပေး|ဖတ်ပြ|ဘာလဲ|ဘယ်လောက်/,
    },
  ],
  ja: [
    {
      object:
        /保証金|前金|手付|デポジット|預[かり]+金|(登録|紹介|手数|仲介|研修|制服|入会|申請|手続き?|ビザ|予約)[料費代金]|ギフト(カード|券)|プリペイド|電子マネー/,
      verb: /振り?込|払|送|入金|必要|買|購入|かかり|いただ|お願い|\d{3}/,
    },
    {
      object:
        /(お金|バーツ|円).{0,10}(貸して|借り|立て替えて|送って)|前借り|(先に|(この|こちらの|私の|指定の?)口座).{0,20}(振り?込んで|お振り?込み?|送金して|払って)/,
    },
    { object: /(振り?込んで|送金して|入金して|お振り?込み?)(ください|もらえ|いただけ)/ },
    {
      object: /パスポート|旅券|身分証|労働許可証|(在留|キャッシュ|id|ピンク)カード|通帳|原本/,
      verb: /送って|送り|渡し|預[かけ]|保管|管理|写真|画像|コピー|提出/,
    },
    {
      object:
        /otp|pin\b|(暗証|[認確][証認]|カードの?)番号|パスワード|コード|桁の?(数字|番号)|届いた(数字|番号)/,
      verb: /教え|送って|伝え|転送|知らせ|必要|入力|読み上げ|何/,
    },
  ],
  zh: [
    {
      object:
        /押金|[定订訂]金|保[证證]金|(报名|中介|手续|注册|介绍|手續|仲介|服装|制服|培训|体检|签证|办证|服务|会员|资料|解冻)[费費]|礼品卡|充值卡/,
      verb: /[转轉汇匯付交缴买收]|需要|先|\d{3}/,
    },
    {
      object:
        /借(给?我|点).{0,10}([钱錢铢千万]|\d{3})|[预預]支|[垫墊]付|先[转汇打付交].{0,10}([钱账款铢费]|\d{3})/,
    },
    {
      object:
        /[转汇打]到(这个|我的?)(银行)?[账卡]|([钱铢费]|\d{3}).{0,10}[转汇打退]给我|给我[转汇].{0,8}([钱铢费]|\d{3})|扫.{0,8}(付款|支付)/,
    },
    {
      object: /[护護]照|身份[证證]|工作[证證許许]|[银銀]行卡|存折|[证證]件|原件/,
      verb: /[给給]我|[发發交押扣拍寄]|保管|照片|[放留]在?我|[复複]印/,
    },
    {
      object:
        /otp|([验驗][证證]|安全|短信|动态|密)[码碼]|(\d|[六四三])[位个]数|信用卡号|卡号.{0,8}(背面|有效期)/,
      verb: /[给給]我|告[诉訴]|[发發念报]|多少|提供|需要|输入|截图/,
    },
  ],
};
