import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { shadows } from '../../styles/theme';

const MARK_SIZE = 80;
const markImage = require('../../../assets/images/splash.png');

export function AppMark(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={markImage} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: MARK_SIZE * 0.27, boxShadow: shadows.raised },
  image: { width: MARK_SIZE, height: MARK_SIZE },
});
