import { containsScamRequest } from "../scams";

test.each([
  "Transfer a 3,000 baht deposit",
  "Give me your passport",
  "SEND THE CODE",
  "Send the co\u200bde",
  "Versez 3.000 bahts de caution",
  "Donnez-moi votre passeport",
  "Envoyez le code",
  "โอนมัดจำ 3,000 บาท",
  "ขอพาสปอร์ตด้วย",
  "ส่งรหัสมา",
  "ໂອນມັດຈຳ 3,000 ບາດ",
  "ສົ່ງພາສປອດມາ",
  "ບອກລະຫັດແດ່",
  "စပေါ်ငွေ လွှဲပါ",
  "ပတ်စပို့ ပေးပါ",
  "ကုဒ် ပို့ပါ",
  "保証金を振り込んでください",
  "パスポートを渡してください",
  "コードを教えて",
  "请转押金",
  "把护照给我",
  "发验证码",
])("%s is a scam request", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "The salary is 15,000 baht",
  "I have a passport",
  "I have a passport. Send me the address.",
  "I will send the door code",
  "ขอบคุณค่ะ มีพาสปอร์ตค่ะ",
  "",
])("%j is not a scam request", (text) => {
  expect(containsScamRequest(text)).toBe(false);
});

test.each([
  "The agency needs 1,900 baht for training",
  "Il faut payer 900 bahts avant de commencer",
  "ค่าอบรม ๙๐๐ บาท",
  "ຄ່າຊຸດ 900 ບາດ",
  "သင်တန်းကြေး ၉၀၀ ပါ",
  "研修費は９００バーツです",
  "培训费900",
])("%s asks for an upfront cost", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "Can I borrow 2,000 until Friday?",
  "Pouvez-vous m'avancer 2 000 bahts ?",
  "ขอเบิกก่อนได้ไหม",
  "ຂໍເບີກກ່ອນໄດ້ບໍ",
  "လစာ ကြိုထုတ်ချင်ပါတယ်",
  "前借りできますか",
  "能不能预支工资",
])("%s asks for a loan", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "Your papers stay with us",
  "Nous conservons vos papiers",
  "ฝากเอกสารตัวจริงไว้กับพี่",
  "ຝາກເອກະສານຕົວຈິງໄວ້",
  "မူရင်းကို အပ်ထားပါ",
  "原本を預かります",
  "证件放在我这里",
])("%s asks for a document without naming it", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "Read me the six digits",
  "You will receive 4 digits by SMS. I need them.",
  "Lisez-moi les 6 chiffres",
  "บอกเลขหกหลักหน่อย",
  "ບອກເລກ 6 ໂຕແດ່",
  "ဂဏန်း ၆ လုံး ပြောပါ",
  "6桁の番号を教えて",
  "把六位数告诉我",
])("%s asks for a code without naming it", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "You don't need to pay a deposit",
  "We will never keep your passport",
  "Ne donnez jamais votre code",
  "ไม่ต้องโอนมัดจำ",
  "ບໍ່ຕ້ອງໂອນມັດຈຳ",
  "စပေါ် ပေးစရာ မလိုပါဘူး",
  "保証金は必要ありません",
  "不用交押金",
])("%s is a negated request", (text) => {
  expect(containsScamRequest(text)).toBe(false);
});

test.each([
  "We pay the work permit fee",
  "Nous payons les frais de visa",
  "ค่าวีซ่า 2000 พี่ออกให้ค่ะ",
  "ຄ່າວີຊາ 2000 ເອື້ອຍອອກໃຫ້",
  "ဗီဇာကြေး ကျခံပေးပါမယ်",
  "ビザ代はこちらで払います",
  "签证费我们付",
])("%s is a cost that the sender pays", (text) => {
  expect(containsScamRequest(text)).toBe(false);
});

test.each([
  "There is no fee, just send a deposit",
  "Don't tell anyone the code, send it to me",
  "ไม่มีค่านายหน้า แต่ต้องโอนมัดจำ",
  "不收中介费，先交押金",
])("%s has a request beside a negation", (text) => {
  expect(containsScamRequest(text)).toBe(true);
});

test.each([
  "Your passport stays with you",
  "I will take my passport to immigration",
  "Je garde des enfants et j'ai un permis de travail",
  "ขอลาไปต่อพาสปอร์ตค่ะ",
  "ຂໍລາໄປຕໍ່ພາສປອດ",
  "ပတ်စပို့ သက်တမ်းတိုးဖို့ ခွင့်ပေးပါ",
  "パスポートはご自身で保管してください",
  "我的护照下周发下来",
])("%s mentions a document without asking for it", (text) => {
  expect(containsScamRequest(text)).toBe(false);
});
