import type { ColorScheme, StatusTone, ToneColors } from './types';

import type { TaskKind } from '@/domain/tasks';

const LIGHT_HUES = {
  red: { text: '#B91C1C', fill: '#FEE2E2', border: '#FBB4B4' },
  orange: { text: '#9A5200', fill: '#FFF1DE', border: '#FFD699' },
  amber: { text: '#8A4208', fill: '#FEF3C7', border: '#F8DA7C' },
  yellow: { text: '#7A6400', fill: '#FFF7D6', border: '#FFE58A' },
  green: { text: '#1B7334', fill: '#E8F8EB', border: '#A8E6A8' },
  teal: { text: '#00706B', fill: '#E5FAF9', border: '#99EBE7' },
  blue: { text: '#0A62A8', fill: '#E6F4FF', border: '#B6E0FF' },
  indigo: { text: '#3F46B5', fill: '#ECEEFF', border: '#C3C8FF' },
  purple: { text: '#7A2BA3', fill: '#F5EAFF', border: '#D8B4FE' },
  pink: { text: '#A63A68', fill: '#FFE4E9', border: '#FFB6D1' },
  brown: { text: '#735C40', fill: '#F5EFE4', border: '#E6DAC3' },
};

const DARK_HUES: typeof LIGHT_HUES = {
  red: { text: '#FFA3A3', fill: '#3F1F21', border: '#70302F' },
  orange: { text: '#FFC47A', fill: '#382A16', border: '#654820' },
  amber: { text: '#F9D27A', fill: '#382E14', border: '#66521C' },
  yellow: { text: '#EEDA7C', fill: '#332F16', border: '#5C5322' },
  green: { text: '#8FDFA3', fill: '#1A3122', border: '#2C5A39' },
  teal: { text: '#7CDED8', fill: '#14312F', border: '#215955' },
  blue: { text: '#92CDFF', fill: '#172C3F', border: '#275074' },
  indigo: { text: '#B6BCFF', fill: '#252848', border: '#414783' },
  purple: { text: '#DCB4FA', fill: '#322242', border: '#593A77' },
  pink: { text: '#FFA6C2', fill: '#3D2430', border: '#6D384F' },
  brown: { text: '#DCC6A4', fill: '#312A21', border: '#574A37' },
};

const HUES = { light: LIGHT_HUES, dark: DARK_HUES };

export function getStatusColors(colorScheme: ColorScheme): Record<StatusTone, ToneColors> {
  const hues = HUES[colorScheme];
  return { success: hues.green, warning: hues.amber, danger: hues.red, info: hues.blue };
}

export function getTaskColors(colorScheme: ColorScheme): Record<TaskKind, ToneColors> {
  const hues = HUES[colorScheme];
  return {
    fed: hues.orange,
    water: hues.blue,
    walk: hues.green,
    litter: hues.brown,
    play: hues.pink,
    urination: hues.yellow,
    defecation: hues.brown,
    meds: hues.purple,
    medication_given: hues.indigo,
    custom: hues.teal,
  };
}
