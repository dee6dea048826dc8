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
