import { Image } from "expo-image";

import logo from "../../../assets/logo.png";

export function AppLogo({ size }: { size: number }) {
  return <Image aria-hidden alt="" source={logo} style={{ width: size, height: size }} />;
}
