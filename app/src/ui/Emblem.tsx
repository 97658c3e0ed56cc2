import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { radius, useColors, type Colors } from './theme';

export const Disc = ({ size, fill, children }: { size: number; fill: string; children: ReactNode }) => (
  <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
    {children}
  </View>
);

interface EmblemProps {
  shape: IconShape;
  size: number;
  ink?: keyof Colors;
  fill?: keyof Colors;
}

/** An icon on a disc. */
export function Emblem({ shape, size, ink = 'muted', fill = 'sunken' }: EmblemProps) {
  return (
    <Disc size={size} fill={useColors()[fill]}>
      <Icon shape={shape} size={Math.round(size * 0.56)} color={ink} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
