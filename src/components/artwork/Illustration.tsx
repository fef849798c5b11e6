import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  DocumentScene,
  ErrorScene,
  NoClientsScene,
  NoResultsScene,
  NoVisitsScene,
  RestDayScene,
  SuccessScene,
  WelcomeScene,
} from './illustrationScenes';

import { useTheme } from '@/providers/ThemeProvider';

const SCENES = {
  welcome: WelcomeScene,
  noClients: NoClientsScene,
  restDay: RestDayScene,
  noVisits: NoVisitsScene,
  noResults: NoResultsScene,
  error: ErrorScene,
  success: SuccessScene,
  document: DocumentScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export const Illustration = memo(function Illustration({ name, width = 248 }: IllustrationProps) {
  const { colors, colorScheme } = useTheme();
  const Scene = SCENES[name];

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 320 240">
        <Path
          d="M166 12C238 10 296 62 298 136C300 204 262 236 164 236C70 236 22 212 22 144C22 70 88 14 166 12Z"
          fill={colors.accentFill}
          opacity={colorScheme === 'light' ? 0.2 : 0.36}
        />
        <Scene accent={colors.accentFill} />
      </Svg>
    </View>
  );
});
