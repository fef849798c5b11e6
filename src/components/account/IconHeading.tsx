import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { SPACING, type Tone } from '@/config/theme';

interface IconHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The sentence below `title`. */
  children: ReactNode;
}

export function IconHeading({ icon, tone, title, children }: IconHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={72} shape="circle" />
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text tone="secondary" align="center" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  text: { width: '100%' },
});
