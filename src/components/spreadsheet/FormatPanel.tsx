import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CellFormat } from '../../domain/fields';
import {
  createNumberFormat,
  getNumberFormatKind,
  NUMBER_FORMAT_KINDS,
} from '../../domain/spreadsheet/numberFormats';
import { spacing } from '../../styles/theme';
import { Chip } from '../common';
import { ColorSwatches } from './ColorSwatches';
import { HorizontalScrollView } from './HorizontalScrollView';
import { KEY_GAP, KeyRows, type KeyProps } from './keyboard/Key';
import { PanelFrame } from './PanelFrame';

const CURRENCY_SYMBOLS = ['$', '€', '£'];
const ALIGNMENTS = ['left', 'center', 'right'] as const;

type FormatPanelProps = {
  /** Of the active cell. */
  format: CellFormat;
  locale: string;
  currencySymbol: string;
  onFormat(format: CellFormat): void;
  onDecimalChange(change: number): void;
};

export function FormatPanel({
  format,
  locale,
  currencySymbol,
  onFormat,
  onDecimalChange,
}: FormatPanelProps): ReactElement {
  const { t } = useTranslation('spreadsheet');
  const currentKind = getNumberFormatKind(format.numberFormat);

  const styleKeys: KeyProps[] = [
    ...(['bold', 'italic'] as const).map((name): KeyProps => ({
      label: t(`format.${name}`),
      icon: `format-${name}`,
      isSelected: format[name] === true,
      onPress: () => onFormat({ [name]: format[name] ? null : true }),
    })),
    ...ALIGNMENTS.map((alignment): KeyProps => ({
      label: t(`format.align.${alignment}`),
      icon: `format-align-${alignment}`,
      isSelected: format.alignment === alignment,
      onPress: () => onFormat({ alignment: format.alignment === alignment ? null : alignment }),
    })),
    {
      label: t('format.fewerDecimals'),
      icon: 'decimal-decrease',
      onPress: () => onDecimalChange(-1),
    },
    {
      label: t('format.moreDecimals'),
      icon: 'decimal-increase',
      onPress: () => onDecimalChange(1),
    },
  ];

  function renderCurrencyChips(): ReactElement[] {
    return [...new Set([currencySymbol, ...CURRENCY_SYMBOLS])].map((symbol) => (
      <Chip
        key={symbol}
        label={symbol}
        background="primaryContainer"
        isSelected={format.numberFormat?.includes(symbol)}
        onPress={() => onFormat({ numberFormat: createNumberFormat('currency', locale, symbol) })}
      />
    ));
  }

  return (
    <PanelFrame>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <HorizontalScrollView style={styles.scroller} contentContainerStyle={styles.chips}>
          {NUMBER_FORMAT_KINDS.flatMap((kind) => [
            <Chip
              key={kind}
              label={t(`format.kinds.${kind}`)}
              background="surface"
              isSelected={kind === currentKind}
              onPress={() =>
                onFormat({ numberFormat: createNumberFormat(kind, locale, currencySymbol) })
              }
            />,
            ...(kind === 'currency' && kind === currentKind ? renderCurrencyChips() : []),
          ])}
        </HorizontalScrollView>
        <View style={styles.styleKeys}>
          <KeyRows rows={[styleKeys]} />
        </View>
        <ColorSwatches
          kind="text"
          value={format.textColor ?? null}
          onChange={(textColor) => onFormat({ textColor })}
        />
        <ColorSwatches
          kind="fill"
          value={format.fillColor ?? null}
          onChange={(fillColor) => onFormat({ fillColor })}
        />
      </ScrollView>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  // The padding is inside the scroll view, which would clip the touch targets that extend into it.
  scroller: { marginHorizontal: -spacing.sm },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  chips: { gap: KEY_GAP, paddingHorizontal: spacing.sm },
  styleKeys: { height: 52, marginTop: -KEY_GAP },
});
