/** The periodic task that the system runs while the app is closed. Both methods are idempotent. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
