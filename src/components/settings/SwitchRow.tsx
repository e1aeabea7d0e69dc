import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { playHaptic } from '../../utils/haptics';
import { Pressable, Row } from '../common';
import type { RowProps } from '../common/Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} onValueChange={toggleValue} />
    </View>
  );
  return (
    <Pressable role="switch" aria-label={rowProps.title} aria-checked={isOn} onPress={toggleValue}>
      <Row {...rowProps} trailing={indicator} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
