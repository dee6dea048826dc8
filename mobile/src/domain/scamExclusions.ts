import type { UiLanguage } from "../api/types";

/**
 * Phrases that are removed from a sentence before `SCAM_PATTERNS` apply, so a request elsewhere in
 * the sentence still matches. Each language lists, in order: negations, ordinary talk about
 * costs, salary and documents, then codes that are not secrets. Every pattern needs the `g` flag.
 */
export const SCAM_EXCLUSIONS: Record<UiLanguage, RegExp[]> = {
  en: [
    /\b(no|without( an?y?)?) (\w+ ){0,2}?(fees?|deposit|commission|charges?)( or (\w+ )?(fees?|deposit))?\b/g,
    /(\b(never|not|dont|wont|no need)|n['’]t)( (ever|need|have|ask|you|for|to|be))* (need|ask|pay|send|give|share|tell|keep|hold|take|charge|transfer|require|leave|hand)\w*( (a copy|a photo) of| or \w+)?/g,
    /\b(we|i)(.ll| will| can)?( also)? (pay|cover|reimburse|refund)\b(?! (you |it )?back)( (for|all|the|your?))*( (work permit|\w+))?( (fees?|costs?))?/g,
    /\b(keep|hold) your own\b|\byou (can |will |always )?keep\b|\bdeposit (your|the) (salary|pay|wages)/g,
    /\b(fees?|costs?) (is|are|will be) (paid by us|covered|on us)|\b(school|my) fees?\b|\b(pay|transfer|send) my (salary|wages)/g,
    /\bmy (passport|id card|work permit)|\bstays? with you\b|\bsalary( is| of)? \d+|\b(i|we)(.ll| will| can) (send|give|tell) you\b/g,
    /\b(wi-?fi|door|gate|lobby|lift|building|entry|alarm|dress|post|postal|zip|location|map) (code|password|pin)\b/g,
    /\b(code|password|pin) (for|of|to) (the|your|our) (wi-?fi|(front )?door|gate|lobby|lift|building|location|house)/g,
  ],
  fr: [
    /\b(pas d.|aucune? |sans |ni )\s?(frais|caution|acompte|d[ée]p[ôo]t|commission)/g,
    /\bn(e |['’])(vous |me |le )?\S+ (pas|jamais|rien)( (besoin d.|[àa] )\s?\S+| (payer|verser|envoyer|donner))?|\bpas besoin d.\s?\S+/g,
    /\b(nous|je|on) (vous )?(pa[yi]|rembours|pren|couvr|r[èé]gl)\S* (en charge )?(tous )?(les|vos) frais/g,
    /\bfrais[^,]{0,30}([àa] (notre|ma) charge|pris en charge)|\bvous garde(re)?z\b/g,
    /\b(mon|j.ai un) (passeport|permis)|\breste(ra)? (avec|chez) vous|\bje vous (envoie|enverrai|donne)/g,
    /\b(code|mot de passe) (postal|(du )?wi|de la (porte|r[ée]sidence)|d.entr|de l.(imm|entr|alarme)|du portail)/g,
  ],
  th: [
    /(ไม่(ต้อง|มี(การ)?|ได้|เคย)?|อย่า|ห้าม)(จ่าย|โอน|วาง|เสีย|เก็บ|ยึด|ส่ง|บอก|ขอ|คิด|หัก)(ค่า|(เงิน)?มัดจำ)?|ไม่มี(ค่า|เงิน)?(มัดจำ)?/g,
    /ค่า((?!โอน|ต้อง|แต่).){0,40}(ออกให้|จ่ายให้(?=ค่ะ|ครับ|นะ|เอง|\s|$))|(ออก|มี)ค่า(รถ|เดินทาง)\S{0,15}ให้|(นายจ้าง|เรา)(จะ)?(จ่าย|ออก)ค่า/g,
    /เก็บ\S{0,20}(ไว้เอง|กับตัว)|ขอ(บคุณ|โทษ|ง|ลา|หยุด)|โอนเงินเดือน|เงินเดือนโอน|ประกัน(สังคม|สุขภาพ)/g,
    /รหัส(ผ่าน)?\s*(เข้า|เปิด)?(ประตู|ตึก|บ้าน|คอนโด|ลิฟ|ไวไฟ|wi|ไปรษณีย์)/g,
  ],
  lo: [
    /(ບໍ່(ຕ້ອງ|ມີ(ການ)?|ໄດ້|ເຄີຍ)?|ຢ່າ|ຫ້າມ)(ຈ່າຍ|ໂອນ|ວາງ|ເສຍ|ເກັບ|ຍຶດ|ສົ່ງ|ບອກ|ຂໍ|ຫັກ)(ຄ່າ|(ເງິນ)?ມັດຈຳ)?|ບໍ່ມີ(ຄ່າ|ເງິນ)?(ມັດຈຳ)?/g,
    /ຄ່າ((?!ໂອນ|ຕ້ອງ|ແຕ່).){0,40}(ອອກໃຫ້|ຈ່າຍໃຫ້(?=ເດີ|ເອງ|\s|$))|(ອອກ|ມີ)ຄ່າ(ລົດ|ເດີນທາງ)\S{0,15}ໃຫ້|(ນາຍຈ້າງ|ເຮົາ)(ຈະ)?(ຈ່າຍ|ອອກ)ຄ່າ/g,
    /ເກັບ\S{0,20}(ໄວ້ເອງ|ນຳໂຕ)|ຂໍ(ໂທດ|ລາ|ພັກ)|ໂອນເງິນເດືອນ|ເງິນເດືອນໂອນ|ປະກັນ(ສັງຄົມ|ສຸຂະພາບ)/g,
    /ລະຫັດ(ຜ່ານ)?\s*(ເຂົ້າ|ເປີດ)?(ປະຕູ|ຕຶກ|ເຮືອນ|ບ້ານ|ຄອນໂດ|ໄວໄຟ|wi)/g,
  ],
  my: [
    /(ပေး|ပို့|လွှဲ|သွင်း|အပ်)(စရာ|ဖို့)\s*မလို|မ(လို|ပေး|ပို့|လွှဲ|ပြော|သိမ်း|ယူ|တောင်း)\S*?(ဘူး|နဲ့)/g,
    /(ကျခံ|ထုတ်|စိုက်|လုပ်|ရှင်း)\s*ပေး(ပါ)?မယ်|ကိုယ်တိုင်\s*သိမ်း|ခွင့်\s*ပေး/g,
    /(တံခါး|အဝင်|ဂိတ်|ဝိုင်ဖိုင်|wi-?fi)\s*(ကု[ဒတ]်|စကားဝှက်|password|code)/g,
  ],
  ja: [
    /(必要|かかり|いただき|預かり|送り|払い|いり|要り)(は|も)?(あり|し|いたし)?ません(?!か)|(送ら|教え|渡さ|払わ)な(いで|くて)|(送る|払う|預ける|渡す)必要はありません(?!か)/g,
    /(こちら|私たち|うち|当方)[でが](負担|お?支?払)|お支払いします|お(伝え|知らせ|教え)します|(ご自身|自分)で保管/g,
    /(wi-?fi|ドア|玄関|入り?口|門|オートロック|マンション)の?(パスワード|コード|暗証番号)/g,
  ],
  zh: [
    /(不用|不需要|不必|不要|不会|不會|无需|無需|[没沒]有|(?<![能可要])不|[别別])(先|你)?(收取?|[交付转轉扣押发發]|保管|告[诉訴])?(任何)?(押金|保[证證]金|..[费費])?/g,
    /[费費]用?都?由?我[们們]?[来來]?(出|付|承担|承擔|报销)|自己(保管|拿着)|[发發]工[资資]|工[资資]是?\d+|我的([护護]照|工作[证證])/g,
    /(wi-?fi|[门門][锁禁]?|楼下|小区|电梯)\s?的?密[码碼]/g,
  ],
};
