import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { NotoSansThai_500Medium } from "@expo-google-fonts/noto-sans-thai/500Medium";
import { NotoSansThai_600SemiBold } from "@expo-google-fonts/noto-sans-thai/600SemiBold";
import { NotoSansThai_700Bold } from "@expo-google-fonts/noto-sans-thai/700Bold";
import { NotoSansLao_400Regular } from "@expo-google-fonts/noto-sans-lao/400Regular";
import { NotoSansLao_500Medium } from "@expo-google-fonts/noto-sans-lao/500Medium";
import { NotoSansLao_600SemiBold } from "@expo-google-fonts/noto-sans-lao/600SemiBold";
import { NotoSansLao_700Bold } from "@expo-google-fonts/noto-sans-lao/700Bold";
import { NotoSansMyanmar_400Regular } from "@expo-google-fonts/noto-sans-myanmar/400Regular";
import { NotoSansMyanmar_500Medium } from "@expo-google-fonts/noto-sans-myanmar/500Medium";
import { NotoSansMyanmar_600SemiBold } from "@expo-google-fonts/noto-sans-myanmar/600SemiBold";
import { NotoSansMyanmar_700Bold } from "@expo-google-fonts/noto-sans-myanmar/700Bold";

export const fontAssets = {
  Figtree_400: Figtree_400Regular,
  Figtree_500: Figtree_500Medium,
  Figtree_600: Figtree_600SemiBold,
  Figtree_700: Figtree_700Bold,
  NotoSansThai_400: NotoSansThai_400Regular,
  NotoSansThai_500: NotoSansThai_500Medium,
  NotoSansThai_600: NotoSansThai_600SemiBold,
  NotoSansThai_700: NotoSansThai_700Bold,
  NotoSansLao_400: NotoSansLao_400Regular,
  NotoSansLao_500: NotoSansLao_500Medium,
  NotoSansLao_600: NotoSansLao_600SemiBold,
  NotoSansLao_700: NotoSansLao_700Bold,
  NotoSansMyanmar_400: NotoSansMyanmar_400Regular,
  NotoSansMyanmar_500: NotoSansMyanmar_500Medium,
  NotoSansMyanmar_600: NotoSansMyanmar_600SemiBold,
  NotoSansMyanmar_700: NotoSansMyanmar_700Bold,
};
