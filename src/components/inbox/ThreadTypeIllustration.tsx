import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { THREAD_TYPES } from '../../domain/entities';
import { ThreadTypeTile } from '../common';

const ROTATION_STEP_DEGREES = 7;

/** The four thread types as a row of tilted tiles. */
export function ThreadTypeIllustration(): ReactElement {
  return (
    <View style={styles.row}>
      {THREAD_TYPES.map((type, index) => {
        const offset = index - (THREAD_TYPES.length - 1) / 2;
        const transform = [
          { translateY: offset ** 2 * 3 },
          { rotate: `${offset * ROTATION_STEP_DEGREES}deg` },
        ];
        return (
          <View key={type} style={{ transform }}>
            <ThreadTypeTile type={type} size={54} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 3, marginBottom: 8 } });
