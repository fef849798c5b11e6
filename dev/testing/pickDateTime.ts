import { enterText } from './enterText';
import { pressButton } from './pressButton';

/** Opens a date or time field, and confirms a local `dateTime` such as `2027-01-15T09:30`. */
export async function pickDateTime(fieldName: RegExp, dateTime: string): Promise<void> {
  await pressButton(fieldName);
  await enterText('System picker', dateTime);
}
