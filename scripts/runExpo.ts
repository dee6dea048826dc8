import { execFileSync } from "node:child_process";

export function runExpo(projectDirectory: string, ...expoArguments: string[]) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.waijai.invalid" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
