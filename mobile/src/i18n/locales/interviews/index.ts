import en from "./en.json";
import fr from "./fr.json";
import ja from "./ja.json";
import lo from "./lo.json";
import my from "./my.json";
import th from "./th.json";
import zh from "./zh.json";

export const interviews = { en, th, ja, zh, fr, my, lo };
