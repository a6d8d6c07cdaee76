export type Permission = 'granted' | 'denied' | 'unavailable';

export interface Notifier {
  requestPermission(): Promise<Permission>;
  /** False once the user has taken the permission back in the system's settings. */
  isPermitted(): Promise<boolean>;
  schedule(id: string, date: Date, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}
