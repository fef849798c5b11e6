import { createStore, type StoreApi } from 'zustand';

import type { Receipt } from '@/platform/billing';
import type { PageLayout } from '@/platform/pdfPrinter';
import type { SharedFile, SmsMessage } from '@/platform/sharing';

export const OUTCOME_OPTIONS = {
  network: ['online', 'offline', 'slow', 'timeout'],
  location: ['granted', 'approximate', 'no_fix', 'denied'],
  photoAccess: ['granted', 'denied'],
  sms: ['sent', 'cancelled', 'unknown', 'unavailable'],
  purchase: ['success', 'cancelled', 'pending', 'offline'],
  storage: ['available', 'full'],
  cardCapture: ['success', 'failure', 'timeout'],
  pdfPrinting: ['success', 'failure', 'timeout'],
} as const;

type OutcomeName = keyof typeof OUTCOME_OPTIONS;
export type Outcomes = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };

export type DeviceEvent =
  | { type: 'location_read' }
  | { type: 'image_encoded' }
  | { type: 'card_captured'; text?: string }
  | { type: 'pdf_printed'; html: string; layout: PageLayout }
  | { type: 'file_shared'; file: SharedFile }
  | { type: 'text_shared'; text: string }
  | { type: 'text_copied'; text: string }
  | { type: 'sms_composed'; message: SmsMessage }
  | { type: 'image_saved'; uri: string }
  | { type: 'url_opened'; url: string }
  | { type: 'system_settings_opened' }
  | { type: 'subscription_settings_opened' }
  | { type: 'transaction_finished'; receipt: Receipt }
  | { type: 'haptic_played' };

export type DeviceEventOfType<Type extends DeviceEvent['type']> = Extract<
  DeviceEvent,
  { type: Type }
>;

/** What the fakes answer, and what the app has asked of them. */
export interface DeviceState {
  store: StoreApi<{ outcomes: Outcomes; events: DeviceEvent[] }>;
  getOutcomes(): Outcomes;
  setOutcomes(outcomes: Partial<Outcomes>): void;
  recordEvent(event: DeviceEvent): void;
  listEvents<Type extends DeviceEvent['type']>(type: Type): DeviceEventOfType<Type>[];
}

const DEFAULT_OUTCOMES: Outcomes = {
  network: 'online',
  location: 'granted',
  photoAccess: 'granted',
  sms: 'sent',
  purchase: 'success',
  storage: 'available',
  cardCapture: 'success',
  pdfPrinting: 'success',
};

export function createDeviceState(): DeviceState {
  const events: DeviceEvent[] = [];
  const store = createStore(() => ({ outcomes: DEFAULT_OUTCOMES, events }));
  return {
    store,
    getOutcomes: () => store.getState().outcomes,
    setOutcomes: (outcomes) =>
      store.setState((state) => ({ outcomes: { ...state.outcomes, ...outcomes } })),
    recordEvent: (event) => store.setState((state) => ({ events: [...state.events, event] })),
    listEvents: <Type extends DeviceEvent['type']>(type: Type) =>
      store
        .getState()
        .events.filter((event): event is DeviceEventOfType<Type> => event.type === type),
  };
}

/** Rejects for `failure`, and never settles for `timeout`. */
export async function applyRenderingOutcome(
  device: DeviceState,
  name: 'cardCapture' | 'pdfPrinting'
): Promise<void> {
  const outcome = device.getOutcomes()[name];
  if (outcome === 'failure') throw new Error(`Scripted outcome: ${name}=failure`);
  if (outcome === 'timeout') await new Promise(() => {});
}

export function assertStorageAvailable(device: DeviceState): void {
  if (device.getOutcomes().storage === 'full') throw new Error('Scripted outcome: storage=full');
}
