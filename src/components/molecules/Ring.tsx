import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';

interface RingProps {
  size: number;
  label: string;
  value: number | null;
  caption: string;
  /** SVG strokes around the origin, within a radius of 70. */
  children: ReactNode;
}

/** A number inside a ring, on the brand color. It is one image, so its text does not scale. */
export function Ring({ size, label, value, caption, children }: RingProps) {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-70 -70 140 140">
        <G fill="none" strokeLinecap="round">
          {children}
        </G>
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        {value === null ? (
          <AppText font="semiBold" color="onBrand" allowFontScaling={false} isCentered>
            {caption}
          </AppText>
        ) : (
          <>
            <AppText
              variant={size < 120 || value > 999 ? 'display' : 'score'}
              color="onBrand"
              allowFontScaling={false}
            >
              {value}
            </AppText>
            <AppText
              variant="label"
              color="onBrandSecondary"
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: -4 } });
