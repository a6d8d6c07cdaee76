export type Permission = 'granted' | 'denied' | 'unavailable';

export interface Notifier {
  requestPermission(): Promise<Permission>;
  schedule(id: string, date: Date, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}
