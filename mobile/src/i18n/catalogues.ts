import en from "./locales/en.json";
import fr from "./locales/fr.json";
import ja from "./locales/ja.json";
import lo from "./locales/lo.json";
import my from "./locales/my.json";
import th from "./locales/th.json";
import zh from "./locales/zh.json";

export type Catalogue = typeof en;

/** All but English are model-translated. */
export const catalogues = { en, th, ja, zh, fr, my, lo };
