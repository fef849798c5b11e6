import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

/** Opens a date or time field, and confirms a local `dateTime` such as `2027-01-15T09:30`. */
export async function pickDateTime(fieldName: RegExp, dateTime: string): Promise<void> {
  await pressButton(fieldName);
  await fireEventAsync.changeText(screen.getByLabelText('System picker'), dateTime);
}
