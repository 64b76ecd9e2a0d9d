import { type ChildProcess, spawn } from 'node:child_process'
import path from 'node:path'

interface ExpoOptions {
  port: number
  apiUrl: string
  /** This machine's address on the network, when a phone must reach it. */
  lanHost: string | undefined
}

/** Starts Expo's development server for dev/mobile. It needs neither a network nor a terminal. */
export const startExpo = ({ port, apiUrl, lanHost }: ExpoOptions): ChildProcess =>
  spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port), lanHost ? '--lan' : '--localhost'],
    {
      cwd: path.join(__dirname, '../mobile'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Stops Expo from downloading React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  )
